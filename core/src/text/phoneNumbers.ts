import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';

function getCountryCode(country: string | null): CountryCode | undefined {
  return country !== null && isSupportedCountry(country) ? country : undefined;
}

/**
 * Returns the E.164 form of `text`, or null if it is not a valid number.
 * A number with an extension is invalid, because E.164 would drop it.
 */
export function parsePhoneNumber(
  text: string,
  country: string | null,
): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    // Contact apps wrap copied numbers in invisible direction marks.
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/^\(\+/, '+('),
    {
      defaultCountry: getCountryCode(country),
      extract: false,
    },
  );
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return (
    parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number
  );
}

/** Groups the digits typed so far as `country` writes them. */
export function formatPartialPhoneNumber(
  text: string,
  country: string | null,
): string {
  return formatIncompletePhoneNumber(
    text.replace(/[^\d+]/g, ''),
    getCountryCode(country),
  );
}
