import { allocationModule } from './allocation/module.ts';
import { appLinkModule } from './appLinks/module.ts';
import { appointmentModule } from './appointments/module.ts';
import { attachmentModule } from './attachments/module.ts';
import { auditModule } from './audit/module.ts';
import { authModule } from './auth/module.ts';
import { billingModule } from './billing/module.ts';
import { caseModule } from './cases/module.ts';
import { correctionModule } from './corrections/module.ts';
import { criticalResultModule } from './criticalResults/module.ts';
import { dashboardModule } from './dashboard/module.ts';
import { dictationModule } from './dictation/module.ts';
import { doctorModule } from './doctors/module.ts';
import { imagingModule } from './imaging/module.ts';
import { insightModule } from './insights/module.ts';
import { logoModule } from './logos/module.ts';
import { measurementModule } from './measurements/module.ts';
import { messageModule } from './messages/module.ts';
import { notificationModule } from './notifications/module.ts';
import { patientModule } from './patients/module.ts';
import { pushModule } from './push/module.ts';
import { receptionModule } from './reception/module.ts';
import { reportModule } from './reports/module.ts';
import { reportPdfModule } from './reports/pdf/module.ts';
import { searchModule } from './search/module.ts';
import { sharingModule } from './sharing/module.ts';
import { systemModule } from './system/module.ts';
import { tenantModule } from './tenants/module.ts';
import { uploadModule } from './uploads/module.ts';
import { visitModule } from './visits/module.ts';
import { worklistModule } from './worklist/module.ts';
import type { DomainModule } from './services.ts';

export const domainModules: DomainModule[] = [
  allocationModule,
  appLinkModule,
  appointmentModule,
  attachmentModule,
  auditModule,
  authModule,
  billingModule,
  caseModule,
  correctionModule,
  criticalResultModule,
  dashboardModule,
  dictationModule,
  doctorModule,
  imagingModule,
  insightModule,
  logoModule,
  measurementModule,
  messageModule,
  notificationModule,
  patientModule,
  pushModule,
  receptionModule,
  reportModule,
  reportPdfModule,
  searchModule,
  sharingModule,
  systemModule,
  tenantModule,
  uploadModule,
  visitModule,
  worklistModule,
];
