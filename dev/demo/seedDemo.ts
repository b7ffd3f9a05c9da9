import { setTestLogo } from '../fixtures/logos.ts';
import type { FixtureTarget } from '../startFixtureServer.ts';
import { backdateClock, type Demo } from './Demo.ts';
import { seedAppointments } from './seedAppointments.ts';
import { seedAttachments } from './seedAttachments.ts';
import { seedCases } from './seedCases.ts';
import { seedCommunication } from './seedCommunication.ts';
import { seedDoctors } from './seedDoctors.ts';
import { seedFinishedCases } from './seedFinishedCases.ts';
import { seedInvoices } from './seedInvoices.ts';
import { seedMeasurements } from './seedMeasurements.ts';
import { seedPatients } from './seedPatients.ts';
import { seedReception } from './seedReception.ts';
import { seedReports } from './seedReports.ts';
import { seedSharing } from './seedSharing.ts';
import { seedTeam } from './seedTeam.ts';
import { seedTenant } from './seedTenant.ts';
import { seedVisits } from './seedVisits.ts';

/** Creates a provider with two centres and their records, through the API. */
export async function seedDemo(server: FixtureTarget): Promise<Demo> {
  const tenant = await seedTenant(server);
  await seedTeam({ server, tenant });
  await setTestLogo(tenant);
  const patients = await seedPatients({ server, tenant });
  const cases = await seedCases({ server, tenant, patients });
  const demo = { server, tenant, patients, cases };
  await seedAttachments(demo);

  const doctors = await seedDoctors(demo);
  await seedInvoices(demo, doctors);
  await seedVisits(demo, doctors);
  await seedAppointments(demo, doctors);

  // A signature records the key images, so they come first.
  await seedMeasurements(demo);
  await seedCommunication(demo);
  await seedReports(demo);
  await seedFinishedCases(demo);
  await seedSharing(demo);
  await seedReception(demo);
  backdateClock(server, 0);
  return demo;
}
