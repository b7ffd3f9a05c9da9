import { z } from 'zod';

/** Undoes what keyboards, mail programs and chat apps add around an address. */
function normalizeAddressText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/^[\s<("'“„‘]+|[\s>)"'”’.,;!]+$/g, '')
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/^(https?)(:\/*|\/\/)/, '$1://');
}

/** Turns an address as typed or pasted into its origin. The messages are validation codes. */
export function createServerAddressSchema(
  allowsHttp: boolean,
): z.ZodType<string, string> {
  return z
    .string()
    .max(2000)
    .transform((input, context) => {
      function rejectAddress(message: string): never {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      }

      const text = normalizeAddressText(input);
      if (!text) return rejectAddress('required');
      const href = /^[a-z]+:\/\//.test(text) ? text : `https://${text}`;
      if (!URL.canParse(href)) return rejectAddress('invalid_server_address');
      const url = new URL(href);
      if (url.username || url.password) {
        return rejectAddress('server_address_has_user');
      }
      if (url.protocol === 'http:') {
        return allowsHttp ? url.origin : rejectAddress('server_needs_https');
      }
      return url.protocol === 'https:'
        ? url.origin
        : rejectAddress('invalid_server_address');
    });
}

/** Omits the scheme, unless it is the unencrypted one. */
export function formatServerUrl(url: string): string {
  return url.replace(/^https:\/\//, '');
}
