import { screen, userEvent } from '@testing-library/react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { createTestDoctor } = requireDevModule('fixtures/doctors.ts');
const { createTestVisit } = requireDevModule('fixtures/visits.ts');

const pressText = async (text) =>
  userEvent.press(await screen.findByText(text));
const pasteText = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

test('registers a patient, records a visit and orders a study', async () => {
  await createTestDoctor(fixtures.tenant);
  await renderApp(fixtures.tenant.staff, 'patients');
  await pressText('Add patient');
  expect(await screen.findByDisplayValue('NG-000001')).toBeVisible();
  await pasteText('Last name', 'Sukarno');
  await pasteText('Date of birth', '6 June 1961');
  await pressText('Male');
  await pressText('Save');

  await pressText('Record visit');
  expect(await screen.findByText('Sukarno · NG-000001')).toBeVisible();
  expect(await screen.findByText('Dr Priya Raman')).toBeVisible();
  await pasteText('Reason', 'Headache');
  await pressText('Save');

  await pressText('Order study');
  await userEvent.press(await screen.findByLabelText('Modality'));
  await pressText('CT – Computed tomography');
  await pasteText('Body part', 'Head');
  await pressText('Place order');
  expect(await screen.findByText('Upload images')).toBeVisible();
});

test('lists visits, and opens a timeline from search', async () => {
  await createTestVisit(fixtures.tenant);
  await renderApp(fixtures.tenant.staff, 'visits');
  expect(await screen.findByText('Persistent cough')).toBeVisible();
  await userEvent.press(screen.getByLabelText('Search'));
  await pasteText('Name, MRN, phone or number', 'lind');
  await pressText('Ada Lindqvist');
  expect(await screen.findByText(/^Visit · .*2026/)).toBeVisible();
});
