import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import type { TestTenant } from '../fixtures/tenants.ts';
import type { TestUser } from '../fixtures/users.ts';
import type { PhantomStudy } from '../phantoms/assembleStudy.ts';
import type { FixtureTarget } from '../startFixtureServer.ts';
import type { DemoCaseName } from './cases.ts';
import type { DemoPatientName } from './patients.ts';

interface DemoPatient extends PatientSummary {
  location: Location;
  /** The member of staff at that location. */
  staff: TestUser;
}

export interface DemoCase extends Case {
  ageMinutes: number;
  /** The radiologist who claimed it. */
  reader?: TestUser;
  lesion?: PhantomStudy['lesion'];
}

/** What the seed functions of the later areas build on. */
export interface Demo {
  server: FixtureTarget;
  tenant: TestTenant;
  patients: Record<DemoPatientName, DemoPatient>;
  cases: Record<DemoCaseName, DemoCase>;
}

/** Makes the server date the following calls `ageMinutes` ago. */
export function backdateClock(server: FixtureTarget, ageMinutes: number): void {
  server.clock.setTime(new Date(Date.now() - ageMinutes * MINUTE_MS));
}

/** Creates one record per definition, in order, because they share the server's clock. */
export async function seedRecords<Name extends string, Definition, Result>(
  definitions: Record<Name, Definition>,
  seedRecord: (definition: Definition, index: number) => Promise<Result>,
): Promise<Record<Name, Result>> {
  const entries: [string, Result][] = [];
  for (const [name, definition] of Object.entries<Definition>(definitions)) {
    entries.push([name, await seedRecord(definition, entries.length)]);
  }
  return Object.fromEntries(entries) as Record<Name, Result>;
}
