import { allocationRoutes } from '../allocation/routes.ts';
import { appLinkRoutes } from '../appLinks/routes.ts';
import { appointmentRoutes } from '../appointments/routes.ts';
import { attachmentRoutes } from '../attachments/routes.ts';
import { auditRoutes } from '../audit/routes.ts';
import { authRoutes } from '../auth/routes.ts';
import { billingRoutes } from '../billing/routes.ts';
import { caseRoutes } from '../cases/routes.ts';
import { correctionRoutes } from '../corrections/routes.ts';
import { criticalResultRoutes } from '../criticalResults/routes.ts';
import { dashboardRoutes } from '../dashboard/routes.ts';
import { dictationRoutes } from '../dictation/routes.ts';
import { doctorRoutes } from '../doctors/routes.ts';
import { imagingRoutes } from '../imaging/routes.ts';
import { insightRoutes } from '../insights/routes.ts';
import { logoRoutes } from '../logos/routes.ts';
import { measurementRoutes } from '../measurements/routes.ts';
import { messageRoutes } from '../messages/routes.ts';
import { notificationRoutes } from '../notifications/routes.ts';
import { patientRoutes } from '../patients/routes.ts';
import { reportPdfRoutes } from '../reports/pdfRoutes.ts';
import { pushRoutes } from '../push/routes.ts';
import { receptionRoutes } from '../reception/routes.ts';
import { reportRoutes } from '../reports/routes.ts';
import { searchRoutes } from '../search/routes.ts';
import { linkRoutes } from '../sharing/linkRoutes.ts';
import { sharingRoutes } from '../sharing/routes.ts';
import { systemRoutes } from '../system/routes.ts';
import { invitationRoutes } from '../tenants/invitationRoutes.ts';
import { tenantRoutes } from '../tenants/routes.ts';
import { uploadRoutes } from '../uploads/routes.ts';
import { visitRoutes } from '../visits/routes.ts';
import { worklistRoutes } from '../worklist/routes.ts';
import type { RouteDefinition } from './defineRoute.ts';

/** Every route by its operation id. */
export const allRoutes: Record<string, RouteDefinition> = {
  ...allocationRoutes,
  ...appLinkRoutes,
  ...appointmentRoutes,
  ...attachmentRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...caseRoutes,
  ...correctionRoutes,
  ...criticalResultRoutes,
  ...dashboardRoutes,
  ...dictationRoutes,
  ...doctorRoutes,
  ...imagingRoutes,
  ...insightRoutes,
  ...invitationRoutes,
  ...linkRoutes,
  ...logoRoutes,
  ...measurementRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...patientRoutes,
  ...reportPdfRoutes,
  ...pushRoutes,
  ...receptionRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...sharingRoutes,
  ...systemRoutes,
  ...tenantRoutes,
  ...uploadRoutes,
  ...visitRoutes,
  ...worklistRoutes,
};
