import { z } from 'zod';

/** keytool prints colons and apksigner doesn't. Android expects upper case with colons. */
export const fingerprintSchema = z
  .string()
  .regex(/^([\da-f]{2}:?){32}$/i, 'expected a SHA-256 fingerprint in hex')
  .transform((text) =>
    text
      .toUpperCase()
      .replaceAll(':', '')
      .replace(/..(?!$)/g, '$&:'),
  );

export const iosAppIdSchema = z
  .string()
  .regex(/^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/, 'expected <team id>.<bundle id>');

export const androidPackageSchema = z
  .string()
  .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'expected a name such as app.sagitta');
