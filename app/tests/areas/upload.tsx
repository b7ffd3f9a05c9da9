import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import {
  expectText,
  pickFile,
  pressButton,
  pressText,
} from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { buildTestStudy } = requireDevModule('dicom/buildTestStudy.ts');
const { buildTextPdf } = requireDevModule('fixtures/attachments.ts');
const { createTestCase } = requireDevModule('fixtures/cases.ts');
const { buildZip, encodeDeflate64 } = requireDevModule(
  '../tests/support/archives.ts',
);

// The library's own mock keeps files in memory, but neither hashes nor sends them.
File.prototype.digest = async function () {
  return hash('sha256', await this.bytes());
};
File.prototype.upload = async function (url, { headers }) {
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: await this.bytes(),
  });
  return { status: response.status, body: await response.text() };
};

const PNG_BYTES = readFileSync(`${__dirname}/../../src/assets/favicon.png`);

const listTemporaryFiles = () => new Directory(Paths.cache, 'transfers').list();

test('uploads a zipped study for a new patient, and keeps no copy of it', async () => {
  const [first, second] = buildTestStudy({
    patient: { lastName: 'Żółkiewska' },
    series: [{}, { getPixelValue: () => 0 }],
  }).series;
  await renderApp(fixtures.tenant.staff, 'upload');
  const { uri } = await pickFile(
    'Choose files',
    'study.zip',
    await buildZip([...first.files, ...second.files.map(encodeDeflate64)]),
  );
  expect(await screen.findByDisplayValue('Żółkiewska')).toBeVisible();
  await screen.findByDisplayValue(/^NG-/);
  await userEvent.press(screen.getByRole('button', { name: 'Upload 6 files' }));

  expect(await screen.findByText('Upload complete')).toBeVisible();
  expect(screen.getAllByText('Uploaded')).toHaveLength(6);
  expect(listTemporaryFiles()).toEqual([]);
  expect(pick.mock.calls).toMatchObject([[{ type: ['*/*'] }]]);
  expect(releaseSecureAccess.mock.calls).toEqual([[[uri]]]);
});

test('attaches a PDF, gives it to the native view, and deletes the copy on closing', async () => {
  const { id } = await createTestCase(fixtures.tenant);
  const pdf = buildTextPdf();
  await renderApp(fixtures.tenant.staff, `cases/${id}`);
  await pickFile('Add a PDF or photo', 'Request.pdf', pdf);
  await userEvent.press(await screen.findByText('Request.pdf'));

  await waitFor(() => {
    const [view] = screen.container.queryAll(
      ({ type }) => type === 'PdfRendererView',
    );
    expect(new File(view.props.source).textSync()).toBe(pdf.toString());
  });
  await userEvent.press(screen.getByRole('button', { name: 'All documents' }));
  await waitFor(() => expect(listTemporaryFiles()).toEqual([]));
});

test.each([
  ['Take a photo', launchCameraAsync],
  ['Choose a photo', launchImageLibraryAsync],
])(
  "attaches the result of %s after a cancellation, and deletes the picker's copy",
  async (buttonName, launchPicker) => {
    const { id } = await createTestCase(fixtures.tenant);
    const file = new File(Paths.cache, 'photo.png');
    await file.write(new Uint8Array(PNG_BYTES));
    launchPicker
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockResolvedValueOnce({ assets: [{ uri: file.uri }] });
    await renderApp(fixtures.tenant.staff, `cases/${id}`);
    await pressButton(buttonName);
    await pressButton(buttonName);
    await expectText('Photo.png');
    expect(file.exists).toBe(false);
  },
);

test('uploads a logo from a picker of images, and previews it', async () => {
  const { admin, location } = fixtures.tenant;
  await renderApp(admin, `admin/location/${location.id}`);
  const { uri } = await pickFile('Choose a logo', 'logo.png', PNG_BYTES);
  expect(await screen.findByLabelText('Logo preview')).toHaveProp('source', {
    uri: expect.stringMatching(/^data:image\/png;base64,/),
  });
  expect(pick.mock.calls).toMatchObject([
    [{ type: ['image/*'], allowMultiSelection: false }],
  ]);
  expect(releaseSecureAccess.mock.calls).toEqual([[[uri]]]);
});

if (Platform.OS === 'android') {
  test('keeps an encrypted PDF from the native view', async () => {
    const { id } = await createTestCase(fixtures.tenant);
    const pdfText = `${buildTextPdf()}`.replace(
      '/Root',
      '/Encrypt 9 0 R /Root',
    );
    await renderApp(fixtures.tenant.staff, `cases/${id}`);
    await pickFile('Add a PDF or photo', 'Request.pdf', Buffer.from(pdfText));
    await pressText('Request.pdf');
    await expectText(/It may have a password/);
  });
}
