import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** The microphone is for dictation. A photo comes through the file picker, which needs no permission. */
const PERMISSIONS_POLICY =
  'microphone=(self), camera=(), display-capture=(), geolocation=(), payment=(), usb=()';

const setPermissionsPolicy: RequestHandler = (_request, response, next) => {
  response.setHeader('Permissions-Policy', PERMISSIONS_POLICY);
  next();
};

export const securityHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        'default-src': ["'self'"],
        'base-uri': ["'none'"],
        // expo-audio hands a recording over as a blob: URL.
        'connect-src': ["'self'", 'blob:'],
        'form-action': ["'self'"],
        // The frame that shows a PDF has a blob: URL, so it inherits this policy.
        'frame-ancestors': ["'self'"],
        'frame-src': ['blob:'],
        'img-src': ["'self'", 'blob:', 'data:'],
        'object-src': ["'none'"],
        'script-src': ["'self'"],
        'script-src-attr': ["'none'"],
        // react-native-web creates its style sheet at run time.
        'style-src': ["'self'", "'unsafe-inline'"],
      },
    },
  }),
  setPermissionsPolicy,
];
