import type { PatientSummary } from './schemas.ts';

type PersonName = Pick<PatientSummary, 'firstName' | 'lastName'>;

export function formatPatientName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`.trim();
}

/** What the two lines of a phone's header hold beside three buttons. */
const MAX_TITLE_LENGTH = 26;

/** For text that may be truncated: a long name starts with the surname. */
export function formatPatientTitle(patient: PersonName): string {
  const name = formatPatientName(patient);
  return name.length > MAX_TITLE_LENGTH && patient.firstName
    ? `${patient.lastName}, ${patient.firstName}`
    : name;
}

export function formatInitials({ firstName, lastName }: PersonName): string {
  return [firstName, lastName]
    .flatMap((name) => /[\p{L}\p{N}]\p{M}*/u.exec(name) ?? [])
    .map((initial) => `${initial.toUpperCase()}.`)
    .join('');
}
