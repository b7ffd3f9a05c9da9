// Opens each registered screen by its link, reads its content and uses a main control.
import Clipboard from '@react-native-clipboard/clipboard';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import i18next from 'i18next';
import { Platform, Share } from 'react-native';
import {
  sectionScreens,
  stackScreens,
} from '../../src/navigation/screenRegistry.ts';
import {
  expectNoText,
  expectText,
  fillField,
  pickFile,
  pressButton,
  pressControl,
  pressLabel,
  pressText,
} from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { buildTestStudy } = requireDevModule('dicom/buildTestStudy.ts');
const { createTestAppointment, TEST_APPOINTMENT_DATE } = requireDevModule(
  'fixtures/appointments.ts',
);
const { createTestCase } = requireDevModule('fixtures/cases.ts');
const { sendTestMessage } = requireDevModule('fixtures/communication.ts');
const { createTestDoctor } = requireDevModule('fixtures/doctors.ts');
const { createTestInvoice } = requireDevModule('fixtures/invoices.ts');
const { createTestApiKey, forwardStudy } = requireDevModule(
  'fixtures/reception.ts',
);
const { signTestReport } = requireDevModule('fixtures/reports.ts');
const { createTestGrant, createTestLink } = requireDevModule(
  'fixtures/sharing.ts',
);
const { uploadTestStudy } = requireDevModule('fixtures/studies.ts');
const { changeMembership, createSecondTenant } = requireDevModule(
  'fixtures/tenants.ts',
);
const { renewSession, TEST_PASSWORD } = requireDevModule('fixtures/users.ts');
const { createTestVisit } = requireDevModule('fixtures/visits.ts');
const { createWaitingCase } = requireDevModule('fixtures/worklist.ts');

/** Returns the id of the review of a study whose patient differs from its order's. */
async function createStudyReview(tenant) {
  await createTestCase(tenant, { accessionNumber: 'A100' });
  await forwardStudy(
    await createTestApiKey(tenant),
    buildTestStudy({
      patient: { patientId: 'P-1', lastName: 'Lindgren' },
      attributes: { AccessionNumber: 'A100' },
      series: [{}],
    }),
  );
  const { items } = await tenant.staff.api.callRoute(
    receptionRoutes.listStudyReviews,
  );
  return items[0].id;
}

/** By screen name. `openScreen` takes the user and the route's params. */
const SCENARIOS = {
  async Dashboard({ tenant }, openScreen) {
    await createTestCase(tenant);
    await openScreen(tenant.admin);
    await pressButton('Unassigned: 0');
    await expectText('No cases match these filters.');
    await pressControl('tab', 'Dashboard');
    await pressButton('Uploading: 1');
    await expectText(/^CT Chest · A\.L\./);
  },
  async Worklist({ tenant }, openScreen) {
    await createTestCase(tenant);
    await openScreen(tenant.radiologist);
    await expectText(/^CT Chest · A\.L\./);
    await pressButton('Filters');
    await pressText('Only my cases');
    await pressText('Show cases');
    await expectText('No cases match these filters.');
  },
  async Notifications({ tenant }, openScreen) {
    await createTestCase(tenant, { priority: 'stat', history: 'Head injury' });
    await openScreen(tenant.radiologist);
    await screen.findByRole('tab', { name: 'Alerts, 1 unread' });
    await pressText('STAT case: images to follow');
    await expectText('Head injury');
  },
  async More({ tenant }, openScreen) {
    await openScreen(tenant.staff);
    await expectText(/^Tom Ellery/);
    await pressButton(/^Settings/);
    await expectText('Lock now');
  },
  async Search({ tenant }, openScreen) {
    await createTestVisit(tenant);
    await openScreen(tenant.staff);
    await fillField('Name, MRN, phone or number', 'lind');
    await pressText('Ada Lindqvist');
    await expectText(/^Visit · .*2026/);
  },

  async Case({ tenant }, openScreen) {
    const { id: priorId, patientId } = await uploadTestStudy(tenant);
    await signTestReport(tenant.radiologist, priorId);
    await uploadTestStudy(tenant, undefined, { patientId });
    const { id } = await uploadTestStudy(tenant, undefined, {
      patientId,
      history: 'Nodule follow-up',
    });
    await openScreen(tenant.radiologist, { caseId: id });
    await expectText('Nodule follow-up');
    expect(
      await screen.findAllByRole('button', { name: /Axial/ }),
    ).toHaveLength(3);
    expect(await screen.findAllByText('Compare')).toHaveLength(2);
    expect(screen.getAllByText('Show report')).toHaveLength(1);
    await pressText('Show report');
    await expectText(/igned by Amara Okafor/);
    await pressButton('Claim and report');
    await expectText('Best match');
  },
  async Viewer({ tenant }, openScreen) {
    const { id } = await uploadTestStudy(tenant);
    await openScreen(tenant.radiologist, { caseId: id });
    await fireEvent(await screen.findByLabelText('Image number'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 320 } },
    });
    await expectText('Image 1 / 5');
    await fireEvent(
      screen.getByLabelText('Image number'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'increment' },
      },
    );
    await expectText('Image 2 / 5');
    await pressButton(/^Series/);
    await pressButton(/Axial lung/);
    await expectText('Image 1 / 4');
  },
  // A phone has no second window, so the screen stays empty and has no control.
  async ViewerWindow({ tenant }, openScreen) {
    await openScreen(tenant.radiologist);
    await expectText(/^Open a case in the main window/);
  },
  async Report({ server, tenant }, openScreen) {
    const caseId = await createWaitingCase(server, tenant);
    await signTestReport(tenant.radiologist, caseId);
    await openScreen(tenant.radiologist, { caseId });
    await expectText(/igned by Amara Okafor/);
    await pressButton('Add addendum');
    expect(await screen.findByLabelText('Addendum text')).toBeVisible();
  },
  async Chat({ tenant }, openScreen) {
    const { id } = await createTestCase(tenant);
    await openScreen(tenant.staff, { caseId: id });
    await fillField('Message', 'Any news?');
    await pressButton('Send');
    await expectText('Any news?');
    await expectNoText('Sending…');
    const answer = await sendTestMessage(
      tenant.radiologist,
      id,
      'Reading it now',
    );
    expect(answer.sequence).toBe(2);
    await expectText('Reading it now');
  },

  async Share({ tenant }, openScreen) {
    const { id } = await uploadTestStudy(tenant);
    await openScreen(tenant.staff, { caseId: id });
    await pressText('Create link');
    await pressText('Other apps');
    await pressText('Copy link');
    const expectedMessage = expect.stringMatching(
      /^http:\/\/[\d.:]+\/s\/\w{43}$/,
    );
    expect(Share.share).toHaveBeenCalledWith({ message: expectedMessage });
    expect(Clipboard.setString).toHaveBeenCalledWith(expectedMessage);
  },
  async SharedCases({ server, tenant }, openScreen) {
    const caseId = await createWaitingCase(server, tenant, {
      history: 'Cough',
    });
    await createTestGrant(tenant.radiologist, caseId, tenant.otherStaff);
    await openScreen(tenant.otherStaff);
    await pressText(/^Shared by Amara Okafor/);
    await expectText('Cough');
  },
  async ActiveLinks({ server, tenant }, openScreen) {
    await createTestLink(
      tenant.staff,
      await createWaitingCase(server, tenant),
      { includeReport: true },
    );
    await openScreen(tenant.admin);
    await expectText('Images and report');
    await pressLabel('Revoke link');
    await pressText('Revoke link');
    await expectText(/^No link is active/);
  },

  async Upload({ tenant }, openScreen) {
    const [{ bytes }] = buildTestStudy({
      patient: { lastName: 'Żółkiewska' },
    }).files;
    await openScreen(tenant.staff);
    await pickFile('Choose files', 'IM 1%.dcm', bytes);
    expect(await screen.findByDisplayValue('Żółkiewska')).toBeVisible();
  },
  async UploadQueue({ tenant }, openScreen) {
    await openScreen(tenant.staff);
    await expectText(/^Nothing is uploading/);
    await pressButton('Upload study');
    await expectText('Choose files');
  },
  async Reception({ tenant }, openScreen) {
    await createTestApiKey(tenant);
    await openScreen(tenant.admin);
    await pressText(/1 API key/);
    await expectText('CT room');
  },
  async LocationReception({ tenant }, openScreen) {
    await openScreen(tenant.admin, { locationId: tenant.location.id });
    await pressButton(/^Create key/);
    await fillField('Name', 'CT room');
    await pressButton('Create key');
    await pressButton('Copy key');
    await expectText(Clipboard.setString.mock.lastCall[0]);
  },
  async StudyReviews({ tenant }, openScreen) {
    await createStudyReview(tenant);
    await openScreen(tenant.staff);
    await pressButton(/^Ada Lindgren/);
    await expectText('Whose study is this?');
  },
  async StudyReview({ tenant }, openScreen) {
    const studyReviewId = await createStudyReview(tenant);
    await openScreen(tenant.staff, { studyReviewId });
    await pressControl('radio', /Open order/);
    await pressButton('Continue');
    await pressControl('checkbox');
    await pressButton('Add to the order');
    await expectText('Sent by a scanner');
  },

  async Patients({ tenant }, openScreen) {
    await createTestVisit(tenant);
    await openScreen(tenant.staff);
    await pressText('Ada Lindqvist');
    await expectText(/^Visit · .*2026/);
  },
  async Patient({ tenant }, openScreen) {
    const { patientId } = await createTestCase(tenant);
    await openScreen(tenant.staff, { patientId });
    await expectText(/CT Chest/);
    await pressLabel('Edit patient');
    expect(await screen.findByDisplayValue('Lindqvist')).toBeVisible();
  },
  async PatientForm({ tenant }, openScreen) {
    await openScreen(tenant.staff);
    expect(await screen.findByDisplayValue('NG-000001')).toBeVisible();
    await fillField('Last name', 'Sukarno');
    await fillField('Date of birth', '6 June 1961');
    await pressText('Male');
    await pressText('Save');
    await pressText('Record visit');
    await expectText('Sukarno · NG-000001');
  },
  async Visits({ tenant }, openScreen) {
    await createTestVisit(tenant);
    await openScreen(tenant.staff);
    await pressText('Persistent cough');
    await expectText('Order study');
  },
  async Visit({ tenant }, openScreen) {
    await openScreen(tenant.staff, {
      visitId: (await createTestVisit(tenant)).id,
    });
    await expectText('Dr Priya Raman');
    await pressLabel('Edit visit');
    expect(await screen.findByDisplayValue('Persistent cough')).toBeVisible();
  },
  async VisitForm({ tenant }, openScreen) {
    const { patientId } = await createTestCase(tenant);
    await createTestDoctor(tenant);
    await openScreen(tenant.staff, { patientId });
    await expectText('Dr Priya Raman');
    await fillField('Reason', 'Headache');
    await pressText('Save');
    await expectText('Order study');
  },
  async OrderForm({ tenant }, openScreen) {
    await openScreen(tenant.staff, {
      visitId: (await createTestVisit(tenant)).id,
    });
    await pressLabel(/^Modality/);
    await pressText('CT – Computed tomography');
    await fillField('Body part', 'Head');
    await pressText('Place order');
    await expectText('Upload images');
  },

  async Appointments({ tenant }, openScreen) {
    await createTestAppointment(tenant);
    await openScreen(tenant.staff, { date: TEST_APPOINTMENT_DATE });
    await pressLabel(/^Ada Lindqvist, 10:00/);
    await pressText('Reschedule');
    expect(await screen.findByLabelText(/^Time: 10:00/)).toBeVisible();
  },
  async Appointment({ tenant }, openScreen) {
    const { id } = await createTestAppointment(tenant);
    await openScreen(tenant.staff, { appointmentId: id });
    await expectText(/Ada Lindqvist/);
    await pressText('Mark arrived');
    await expectText('Record the visit');
  },
  async AppointmentForm({ tenant }, openScreen) {
    const { id } = await createTestAppointment(tenant, {
      locationId: tenant.otherLocation.id,
    });
    await openScreen(tenant.otherStaff, { appointmentId: id });
    await pressLabel(/^Time: 11:00/);
    // The platform's picker runs in UTC.
    await fireEvent(
      await screen.findByTestId('platform-picker'),
      'valueChange',
      {},
      new Date('2000-01-01T09:15:00Z'),
    );
    if (Platform.OS === 'ios') await pressText('Done');
    await pressText('Save');
    expect(
      await screen.findByLabelText(/^Ada Lindqvist, 0?9:15/),
    ).toBeVisible();
  },
  async Doctors({ tenant }, openScreen) {
    await createTestDoctor(tenant);
    await openScreen(tenant.admin);
    await pressText('Dr Priya Raman');
    expect(await screen.findByDisplayValue('Dr Priya Raman')).toBeVisible();
  },
  async DoctorForm({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await fillField('Name', 'Dr Owen Hale');
    await pressText('Northgate Imaging');
    await pressText('Save');
    await screen.findByText('Doctor saved');
  },
  async Billing({ tenant }, openScreen) {
    await createTestInvoice(tenant);
    await openScreen(tenant.staff);
    await pressText('Ada Lindqvist');
    await expectText('Consultation');
  },
  async Invoice({ tenant }, openScreen) {
    await openScreen(tenant.staff, {
      invoiceId: (await createTestInvoice(tenant)).id,
    });
    await expectText(/143\.00/);
    await pressButton('Issue invoice');
    await expectText('Mark paid');
  },
  async InvoiceForm({ tenant }, openScreen) {
    await openScreen(tenant.staff, {
      invoiceId: (await createTestInvoice(tenant)).id,
    });
    await fillField('Tax (%)', '7,5');
    await expectText(/139\.75/);
    await pressText('Paid');
    await pressText('Cash');
    await pressText('Save');
    await screen.findByText('Invoice saved');
  },

  async Admin({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await expectText('Meridian Teleradiology');
    await pressButton(/^Locations/);
    await expectText('Vistula Diagnostics');
  },
  async Team({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await expectText('Tom Ellery');
    await fillField(/^Search/, 'wrobel');
    await expectNoText('Tom Ellery');
    await pressText('Kasia Wróbel');
    await expectText('Deactivate');
  },
  async Member({ tenant }, openScreen) {
    const { id } = await changeMembership(tenant.admin, tenant.staff, {
      role: 'staff',
    });
    await openScreen(tenant.admin, { membershipId: id });
    await expectText('Tom Ellery');
    await pressControl('radio', /^Admin/);
    await pressControl('checkbox', /^Reads and signs/);
    await pressButton('Save');
    await screen.findByText('Changes saved');
  },
  async InvitationForm({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await fillField('E-mail', 'new@sagitta.test');
    await pressButton('Send invitation');
    await screen.findByText('Invitation sent to new@sagitta.test');
  },
  async Readers({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await pressText('Amara Okafor');
    await pressText('Go off duty now');
    await expectText('Nobody is on duty to read');
  },
  async Locations({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await pressText('Vistula Diagnostics');
    expect(await screen.findByDisplayValue('VD-')).toBeVisible();
  },
  async LocationForm({ tenant }, openScreen) {
    await openScreen(tenant.admin, { locationId: tenant.location.id });
    await expectText('London');
    await fillField('After-hours phone', '020 7946 0958');
    await pressButton('Save');
    await screen.findByText('Location saved');
  },
  async TenantSettings({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await fillField('Organisation name', 'Meridian Group');
    await pressButton('Save');
    await expectText('Meridian Group');
  },
  async Templates({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await pressText('Chest X-ray');
    expect(await screen.findByDisplayValue('Chest X-ray')).toBeVisible();
  },
  async TemplateForm({ tenant: { admin } }, openScreen) {
    const fetchTemplate = async () =>
      (await admin.api.callRoute(reportRoutes.listTemplates)).items[0];
    const { id, sections } = await fetchTemplate();
    await openScreen(admin, { templateId: id });
    await userEvent.press((await screen.findAllByLabelText('Move down'))[0]);
    await pressButton('Save');
    await screen.findByText('Template saved');
    expect((await fetchTemplate()).sections[0].title).toBe(sections[1].title);
  },
  async AuditLog({ tenant }, openScreen) {
    // Skips the minute that Android leaves the receiving app to read the file.
    // Testing Library would take a Jest spy on setTimeout for fake timers.
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (callback, delayMs, ...rest) =>
      setTimeout(
        callback,
        delayMs === 60_000 && sharedFile?.exists ? 0 : delayMs,
        ...rest,
      );
    let sharedFile, sharedText;
    shareAsync.mockImplementationOnce(async (uri) => {
      sharedFile = new File(uri);
      sharedText = await sharedFile.text();
    });
    await openScreen(tenant.admin);
    await expectText('Created the organisation');
    await pressButton('Export CSV');
    await waitFor(() => expect(sharedText).toContain('tenant_created'));
    await waitFor(() => expect(sharedFile.exists).toBe(false));
    globalThis.setTimeout = setTimeout;
  },

  async Tenants({ server, tenant }, openScreen) {
    await createSecondTenant(server, tenant.radiologist);
    await openScreen(tenant.radiologist);
    await pressControl('radio', /^Night Readers/);
    await expectText('Urgent waiting');
    await expectText('Night Readers');
  },
  async NewTenant({ tenant }, openScreen) {
    await openScreen(tenant.admin);
    await fillField('Organisation name', 'Baltic Radiology');
    await pressButton('Continue');
    await fillField('Location name', 'Main centre');
    await pressButton('Continue');
    await pressButton(/^Country/);
    await fillField('Search', 'Poland');
    await pressButton('Poland');
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Time zone: Warsaw' });
    await pressButton('Continue');
    await pressButton('Create organisation');
    await expectText('Baltic Radiology');
    await expectText(/^0 of \d done/);
  },
  async Settings({ tenant }, openScreen) {
    await openScreen(tenant.staff);
    await expectText(tenant.staff.email);
    await pressText('Polski');
    await expectText('Ustawienia');
    // These need the polyfill of Intl.PluralRules.
    expect(
      [1, 2, 5].map((count) => i18next.t('upload.fileCount', { count })),
    ).toEqual(['1 plik', '2 pliki', '5 plików']);
  },
  async Profile({ tenant }, openScreen) {
    await openScreen(tenant.staff);
    await screen.findByDisplayValue('Tom Ellery');
    await fillField('Display name', 'Thomas Ellery');
    await pressButton('Save');
    await expectText('Thomas Ellery');
  },
  async ChangePassword({ tenant }, openScreen) {
    await openScreen(tenant.staff);
    await fillField('Current password', TEST_PASSWORD);
    await fillField('New password', 'coronal reformat 42');
    await pressButton('Save new password');
    await screen.findByText('Password changed');
  },
  async Devices({ server, tenant }, openScreen) {
    await renewSession(server, tenant.staff);
    await openScreen(tenant.staff);
    await expectText('This device');
    await pressLabel(/^Sign out /);
    await pressButton('Sign out device');
    await expectNoText(/^Last active/);
  },
};

/** Params that `pattern` doesn't name go into the query. */
function buildPath(pattern, params) {
  const query = new URLSearchParams(params);
  const path = pattern.replace(/:(\w+)\??/g, (_, name) => {
    query.delete(name);
    return params[name];
  });
  return `${path}?${query}`;
}

test.each([...sectionScreens, ...stackScreens])('$name', ({ name, path }) => {
  expect(Object.keys(SCENARIOS)).toContain(name);
  return SCENARIOS[name](fixtures, (user, params = {}) =>
    renderApp(user, buildPath(path, params)),
  );
});
