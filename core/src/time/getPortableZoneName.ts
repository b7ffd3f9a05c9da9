/** Zones that the IANA database renamed after 2015, with their former names, which stay valid. */
const FORMER_NAMES = new Map([
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

/** Hermes uses the phone's own zone data, and throws for a name that is newer. */
export function getPortableZoneName(timeZone: string): string {
  return FORMER_NAMES.get(timeZone) ?? timeZone;
}
