export interface PersonName {
  familyName: string;
  givenName: string;
  middleName: string;
}

/** The non-empty representations of a PN value: alphabetic, ideographic, phonetic (PS3.5 6.2.1). */
export function parsePersonNames(value: string): PersonName[] {
  return value
    .split('=')
    .map((group) => {
      // Operators also type "Family, Given" into one field.
      const [familyName = '', givenName = '', middleName = ''] = group
        .split(/\^[^^]/.test(group) ? '^' : /[,^]/)
        .map((component) => component.trim());
      return { familyName, givenName, middleName };
    })
    .filter(({ familyName, givenName }) => familyName || givenName);
}

/** `Lindqvist^Ada^Maria` gives `Ada Maria Lindqvist`. Representations are joined by ` / `. */
export function formatPersonName(value: string): string {
  return parsePersonNames(value)
    .map(({ familyName, givenName, middleName }) =>
      [givenName, middleName, familyName].filter(Boolean).join(' '),
    )
    .join(' / ');
}
