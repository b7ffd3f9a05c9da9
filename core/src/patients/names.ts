import type { PatientSummary } from './schemas.ts';

type PersonName = Pick<PatientSummary, 'firstName' | 'lastName'>;

export function formatPatientName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`.trim();
}

export function formatInitials({ firstName, lastName }: PersonName): string {
  return [firstName, lastName]
    .flatMap((name) => /[\p{L}\p{N}]\p{M}*/u.exec(name) ?? [])
    .map((initial) => `${initial.toUpperCase()}.`)
    .join('');
}
