import { adminScreens } from '../screens/admin/screens.ts';
import { appointmentScreens } from '../screens/appointments/screens.ts';
import { billingScreens } from '../screens/billing/screens.ts';
import { caseScreens } from '../screens/case/screens.ts';
import { chatScreens } from '../screens/chat/screens.ts';
import { doctorScreens } from '../screens/doctors/screens.ts';
import { patientScreens } from '../screens/patients/screens.ts';
import { profileScreens } from '../screens/profile/screens.ts';
import { receptionScreens } from '../screens/reception/screens.ts';
import { reportScreens } from '../screens/report/screens.ts';
import { sharingScreens } from '../screens/sharing/screens.ts';
import { tenantScreens } from '../screens/tenants/screens.ts';
import { uploadScreens } from '../screens/upload/screens.ts';
import { viewerScreens } from '../screens/viewer/screens.ts';
import { visitScreens } from '../screens/visits/screens.ts';
import { worklistScreens } from '../screens/worklist/screens.ts';
import { SECTION_ICONS } from './sections.ts';
import type { ScreenDefinition, SectionName } from './types.ts';

const screens: ScreenDefinition[] = [
  ...adminScreens,
  ...appointmentScreens,
  ...billingScreens,
  ...caseScreens,
  ...chatScreens,
  ...doctorScreens,
  ...patientScreens,
  ...profileScreens,
  ...receptionScreens,
  ...reportScreens,
  ...sharingScreens,
  ...tenantScreens,
  ...uploadScreens,
  ...viewerScreens,
  ...visitScreens,
  ...worklistScreens,
];

export const sectionScreens = (
  Object.keys(SECTION_ICONS) as SectionName[]
).flatMap((name) =>
  screens
    .filter((screen) => screen.name === name)
    .map((screen) => ({ ...screen, name })),
);

/** For screens whose URL doesn't start with their section's. */
const SECTION_BY_FIRST_SEGMENT: Record<string, SectionName> = {
  cases: 'Worklist',
  upload: 'Worklist',
  uploads: 'Worklist',
  orders: 'Visits',
  invoices: 'Billing',
  doctors: 'Admin',
  organisations: 'Settings',
};

/** The section whose URL contains the screen's, as `admin` contains `admin/team`. */
export function findParentSection(
  screenName: string | undefined,
): SectionName | undefined {
  const screen = screens.find(({ name }) => name === screenName);
  const firstSegment = screen?.path.split('/')[0];
  if (!firstSegment) return undefined;
  return (
    SECTION_BY_FIRST_SEGMENT[firstSegment] ??
    sectionScreens.find(({ path }) => path === firstSegment)?.name
  );
}

export const stackScreens = screens.filter(
  ({ name }) => !(name in SECTION_ICONS),
);
