import { chooseFiles } from '../../support/uploadSteps.ts';
import {
  causeDraftConflict,
  chooseCandidate,
  chooseDuplicate,
  createPanelAction,
  lockSession,
  requestCode,
  requestSignOut,
} from './actions.ts';
import type { ScreenDriver } from './ScreenDriver.ts';

/** The translation keys of the controls to press in turn, or a function. */
export type Action = string[] | ((driver: ScreenDriver) => Promise<unknown>);

export interface CatalogueEntry {
  /** The registered screen's name, with a variant in brackets if it has several entries. */
  name: string;
  /** Below /app, unless it starts with a slash. `:caseId` stands for `seed.ids.caseId`. */
  path: string;
  /** Sheets, dialogs and steps. Each starts where the previous one ended, with its dialog closed. */
  states?: Record<string, Action>;
  /** Visited before `states`, in that layout only. A dialog that is no wider on a desktop needs only the phone. */
  phoneStates?: Record<string, Action>;
  desktopStates?: Record<string, Action>;
}

const visitor: CatalogueEntry[] = [
  {
    name: 'SignIn',
    path: '/app/',
    phoneStates: {
      invalid: ['auth.signIn.submit'],
      register: ['auth.signIn.register'],
      'request reset': ['auth.backToSignIn', 'auth.signIn.forgotPassword'],
      'reset password': (driver) => requestCode(driver, 'auth.reset.sendCode'),
      code: async (driver) => {
        await driver.runAction(['common.back', 'auth.backToSignIn']);
        await requestCode(driver, 'auth.signIn.submit');
      },
    },
  },
  {
    name: 'ShareLink',
    path: '/s/:linkToken',
    states: { report: ['viewer.report'] },
  },
  { name: 'ShareLink (PIN)', path: '/s/:pinLinkToken' },
  { name: 'ShareLink (revoked)', path: '/s/:revokedLinkToken' },
];

const newcomer: CatalogueEntry[] = [{ name: 'Disclaimer', path: '' }];

const invitee: CatalogueEntry[] = [
  {
    name: 'TenantChoice',
    path: '',
    phoneStates: { create: ['tenants.create'] },
  },
];

const admin: CatalogueEntry[] = [
  { name: 'Dashboard', path: '' },
  {
    name: 'Worklist',
    path: 'worklist',
    phoneStates: {
      options: ['worklist.options'],
      assign: ['worklist.options', 'worklist.assign'],
      priority: ['worklist.options', 'worklist.changePriority'],
      cancel: ['worklist.options', 'worklist.cancel.title'],
    },
  },
  {
    name: 'Case (final)',
    path: 'cases/:finalCaseId',
  },
  {
    name: 'Patient',
    path: 'patients/:patientId',
    phoneStates: {
      merge: chooseDuplicate,
      delete: ['merge.patientActions', 'deletion.patient.action'],
    },
  },
  { name: 'Admin', path: 'admin' },
  { name: 'Team', path: 'admin/team' },
  { name: 'Member', path: 'admin/team/:membershipId' },
  { name: 'InvitationForm', path: 'admin/invite' },
  { name: 'Readers', path: 'admin/duty' },
  { name: 'Locations', path: 'admin/locations' },
  { name: 'LocationForm', path: 'admin/location/:locationId' },
  { name: 'TenantSettings', path: 'admin/settings' },
  {
    name: 'AuditLog',
    path: 'admin/audit',
    phoneStates: { filters: ['audit.filters'] },
  },
  { name: 'Templates', path: 'admin/templates' },
  { name: 'TemplateForm', path: 'admin/templates/edit/:templateId' },
  { name: 'ActiveLinks', path: 'admin/share-links' },
  { name: 'Reception', path: 'admin/scanners' },
  {
    name: 'LocationReception',
    path: 'admin/scanners/:locationId',
    phoneStates: {
      scanner: ['reception.scanners.add'],
      'API key': ['reception.keys.create'],
      configuration: ['reception.orthanc.configuration'],
    },
  },
  { name: 'Doctors', path: 'doctors' },
  { name: 'DoctorForm', path: 'doctors/form?doctorId=:doctorId' },
  { name: 'Tenants', path: 'organisations' },
  { name: 'NewTenant', path: 'organisations/new' },
];

const staff: CatalogueEntry[] = [
  { name: 'Dashboard', path: '', desktopStates: { search: ['common.search'] } },
  {
    name: 'Search',
    path: 'search',
    phoneStates: {
      results: async ({ page }) => {
        await page.getByRole('searchbox').fill('Wolfe');
        await page.getByText('NG-000100').first().waitFor();
      },
    },
  },
  {
    name: 'Patients',
    path: 'patients',
    desktopStates: {
      pane: ({ page }) =>
        page.getByRole('button', { name: 'NG-000100' }).click(),
    },
  },
  { name: 'Patient', path: 'patients/:patientId' },
  {
    name: 'PatientForm',
    path: 'patients/form',
    phoneStates: { invalid: ['common.save'] },
  },
  { name: 'Appointments', path: 'appointments' },
  { name: 'Appointment', path: 'appointments/:appointmentId' },
  {
    name: 'AppointmentForm',
    path: 'appointments/form',
    phoneStates: { 'patient picker': ['caseFields.patient'] },
  },
  { name: 'Visits', path: 'visits' },
  { name: 'Visit', path: 'visits/:visitId' },
  {
    name: 'VisitForm',
    path: 'visits/form?visitId=:visitId',
    phoneStates: { calendar: ['appointments.calendar'] },
  },
  { name: 'OrderForm', path: 'orders/form?visitId=:visitId' },
  { name: 'Case (order)', path: 'cases/:orderId' },
  {
    name: 'Billing',
    path: 'billing',
    phoneStates: { 'visit picker': ['billing.create'] },
  },
  {
    name: 'Invoice',
    path: 'invoices/:invoiceId',
    phoneStates: { payment: ['billing.markPaid'] },
  },
  { name: 'InvoiceForm', path: 'invoices/form?visitId=:visitId' },
  { name: 'StudyReviews', path: 'worklist/review' },
  {
    name: 'StudyReview',
    path: 'worklist/review/:studyReviewId',
    states: {
      match: chooseCandidate,
      'new patient': ['studyReview.newPatient'],
    },
  },
  {
    name: 'Share',
    path: 'cases/:finalCaseId/share',
    phoneStates: {
      colleague: ['sharing.grants.add'],
      'new link': ['sharing.form.submit'],
    },
  },
  {
    name: 'Upload',
    path: 'upload?patientId=:patientId',
    states: {
      study: async ({ page, seed, t }) => {
        const files = seed.buildStudy().files.slice(0, 2);
        await chooseFiles(page, files, t('upload.chooseFiles'));
        await page.getByText(t('upload.start', { count: 2 })).waitFor();
      },
      complete: async (driver) => {
        await driver.pressControl('upload.start', { count: 2 });
        await driver.getControl('upload.openCase').waitFor();
      },
    },
  },
  { name: 'UploadQueue', path: 'uploads' },
];

const radiologist: CatalogueEntry[] = [
  {
    name: 'Worklist',
    path: 'worklist',
    desktopStates: { preview: ['worklist.preview'] },
    phoneStates: {
      filters: ['worklist.filters'],
      availability: ['availability.title'],
    },
  },
  { name: 'Notifications', path: 'notifications' },
  { name: 'SharedCases', path: 'shared' },
  {
    name: 'Case',
    path: 'cases/:caseId',
    desktopStates: {
      insights: createPanelAction('insights'),
      details: createPanelAction('details'),
      measurements: createPanelAction('measurements'),
      priors: createPanelAction('priors'),
    },
    phoneStates: { release: ['case.actions', 'worklist.release.title'] },
  },
  {
    name: 'Viewer',
    path: 'cases/:caseId/viewer',
    phoneStates: {
      series: ['viewer.actions.series'],
      'more tools': ['viewer.actions.more'],
      presets: ['viewer.actions.presets'],
    },
    desktopStates: { shortcuts: ['viewer.actions.shortcuts'] },
  },
  { name: 'ViewerWindow', path: 'images' },
  { name: 'Report (new)', path: 'cases/:startedCaseId/report' },
  {
    name: 'Report',
    path: 'cases/:caseId/report',
    phoneStates: {
      templates: ['report.templates.change'],
      macros: ['report.macros.title'],
      'critical result': ['criticalResults.flag'],
    },
    states: { signing: ['report.editor.sign'] },
  },
  {
    name: 'Report (final)',
    path: 'cases/:finalCaseId/report',
    phoneStates: { addendum: ['report.addendum.add'] },
  },
  { name: 'Chat', path: 'cases/:caseId/chat' },
  { name: 'More', path: 'more' },
  { name: 'Profile', path: 'settings/profile' },
  { name: 'ChangePassword', path: 'settings/password' },
  { name: 'Devices', path: 'settings/devices' },
  {
    name: 'Settings',
    path: 'settings',
    phoneStates: { 'sign out': requestSignOut, locked: lockSession },
  },
];

const otherRadiologist: CatalogueEntry[] = [
  {
    name: 'Report (preliminary)',
    path: 'cases/:criticalCaseId/report',
    states: { conflict: causeDraftConflict },
  },
];

const otherStaff: CatalogueEntry[] = [
  {
    name: 'Worklist (critical result)',
    path: 'worklist',
    desktopStates: { banner: [] },
    phoneStates: {
      banner: [],
      'phone call': [
        'criticalResults.pendingCount_one',
        'criticalResults.recordCall',
      ],
    },
  },
];

/** Every screen, by the user of `seedScreens` who opens it. A visitor is signed out. */
export const catalogue = {
  visitor,
  newcomer,
  invitee,
  admin,
  staff,
  radiologist,
  otherRadiologist,
  otherStaff,
};
