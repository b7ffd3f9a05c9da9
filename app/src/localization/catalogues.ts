import adminEn from './languages/en/admin.json';
import alertsEn from './languages/en/alerts.json';
import appointmentsEn from './languages/en/appointments.json';
import authEn from './languages/en/auth.json';
import billingEn from './languages/en/billing.json';
import caseEn from './languages/en/case.json';
import commonEn from './languages/en/common.json';
import communicationEn from './languages/en/communication.json';
import correctionsEn from './languages/en/corrections.json';
import imagingEn from './languages/en/imaging.json';
import patientsEn from './languages/en/patients.json';
import receptionEn from './languages/en/reception.json';
import reportEn from './languages/en/report.json';
import reportingAidsEn from './languages/en/reportingAids.json';
import sharingEn from './languages/en/sharing.json';
import uploadEn from './languages/en/upload.json';
import viewerEn from './languages/en/viewer.json';
import worklistEn from './languages/en/worklist.json';
import adminPl from './languages/pl/admin.json';
import alertsPl from './languages/pl/alerts.json';
import appointmentsPl from './languages/pl/appointments.json';
import authPl from './languages/pl/auth.json';
import billingPl from './languages/pl/billing.json';
import casePl from './languages/pl/case.json';
import commonPl from './languages/pl/common.json';
import communicationPl from './languages/pl/communication.json';
import correctionsPl from './languages/pl/corrections.json';
import imagingPl from './languages/pl/imaging.json';
import patientsPl from './languages/pl/patients.json';
import receptionPl from './languages/pl/reception.json';
import reportPl from './languages/pl/report.json';
import reportingAidsPl from './languages/pl/reportingAids.json';
import sharingPl from './languages/pl/sharing.json';
import uploadPl from './languages/pl/upload.json';
import viewerPl from './languages/pl/viewer.json';
import worklistPl from './languages/pl/worklist.json';

/** One pair of files per area. They are merged deeply, so each may add to `errors` and `validation`. */
export const catalogues = [
  { en: adminEn, pl: adminPl },
  { en: alertsEn, pl: alertsPl },
  { en: appointmentsEn, pl: appointmentsPl },
  { en: authEn, pl: authPl },
  { en: billingEn, pl: billingPl },
  { en: caseEn, pl: casePl },
  { en: commonEn, pl: commonPl },
  { en: communicationEn, pl: communicationPl },
  { en: correctionsEn, pl: correctionsPl },
  { en: imagingEn, pl: imagingPl },
  { en: patientsEn, pl: patientsPl },
  { en: receptionEn, pl: receptionPl },
  { en: reportEn, pl: reportPl },
  { en: reportingAidsEn, pl: reportingAidsPl },
  { en: sharingEn, pl: sharingPl },
  { en: uploadEn, pl: uploadPl },
  { en: viewerEn, pl: viewerPl },
  { en: worklistEn, pl: worklistPl },
] as const;

type MergeEnglish<Catalogues> = Catalogues extends readonly [
  { en: infer Texts },
  ...infer Rest,
]
  ? Texts & MergeEnglish<Rest>
  : unknown;

export type Translations = MergeEnglish<typeof catalogues>;
