import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import {
  captureInsertionPoint,
  insertReportText,
} from '../../src/screens/report/editor/reportInsertion.ts';
import { usePreferencesStore } from '../../src/store/preferencesStore.ts';
import { pressButton } from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { createAssignedCase, saveTestDraft } = requireDevModule(
  'fixtures/reports.ts',
);
const { TEST_PASSWORD } = requireDevModule('fixtures/users.ts');

const listPageCommands = () =>
  WebView.postMessage.mock.calls
    .map(([json]) => String(JSON.parse(json).data))
    .filter((script) => script.startsWith('window.reportEditor.'));

async function loadPage() {
  WebView.postMessage.mockClear();
  await fireEvent(await screen.findByTestId('web-view'), 'load');
}

function sendPageMessage(type, data) {
  return fireEvent(screen.getByTestId('web-view'), 'message', {
    nativeEvent: { data: JSON.stringify({ type, data }) },
  });
}

function sendPageState(fields) {
  const data = { blocks: [], selection: null, formats: [], ...fields };
  return sendPageMessage('reportState', data);
}

test('writes a report from a template, survives a WebView crash, and signs', async () => {
  const { id } = await createAssignedCase(fixtures.server, fixtures.tenant);
  await renderApp(fixtures.tenant.radiologist, `cases/${id}/report`);
  await userEvent.press(await screen.findByText('Best match'));
  await loadPage();
  expect(listPageCommands()).toEqual([
    expect.stringContaining('Normal CT of the chest.'),
  ]);
  // The presets' fontScale is 2.
  expect(screen.getByTestId('web-view').props.source.html).toContain(
    Platform.OS === 'ios' ? 'font: 30px/48px' : 'font: 15px/24px',
  );

  await sendPageState({
    html: '<h2>Impression</h2><div>Nodes &lt;5 mm.</div>',
  });
  await fireEvent(screen.getByTestId('web-view'), 'contentProcessDidTerminate');
  await loadPage();
  expect(listPageCommands()).toEqual([
    expect.stringContaining('<p>Nodes &lt;5 mm.</p>'),
  ]);

  await pressButton('Sign');
  await fireEvent.changeText(
    await screen.findByLabelText('Password'),
    TEST_PASSWORD,
  );
  await pressButton('Sign as final');
  expect(await screen.findByText('Nodes <5 mm.')).toBeVisible();
});

test("inserts text only into its own case's editor, once that is open", async () => {
  const { server, tenant } = fixtures;
  const { id } = await createAssignedCase(server, tenant);
  const otherCase = await createAssignedCase(server, tenant);
  await saveTestDraft(tenant.radiologist, id, '<p>Clear.</p>');
  await renderApp(tenant.radiologist, `cases/${id}/report`);
  await loadPage();
  void insertReportText(otherCase.id, { text: 'Other patient.' });
  const insertion = insertReportText(id, { text: 'No mass.' });

  await sendPageState({
    blocks: [{ text: 'Clear.', isHeading: false }],
    selection: { blockIndex: 0, start: 6, end: 6 },
  });
  await sendPageMessage('reportFlush');
  expect(await insertion).toBe(true);
  expect(captureInsertionPoint(id)).toMatchObject({ precedingText: 'Clear.' });
  expect(listPageCommands()).toContainEqual(
    expect.stringMatching(/replaceRange.*"start":6.*" No mass\."/),
  );
  expect(listPageCommands().join()).not.toContain('Other patient.');

  // A new theme or text size reloads the page, which takes no command meanwhile.
  await act(() => usePreferencesStore.setState({ themeName: 'light' }));
  void insertReportText(id, { text: 'No effusion.' });
  await loadPage();
  await sendPageState({ blocks: [{ text: 'Clear.', isHeading: false }] });
  expect(listPageCommands().join()).toContain('No effusion.');

  // A page that ends before it confirms has lost the text, so the next one gets it.
  await fireEvent(screen.getByTestId('web-view'), 'contentProcessDidTerminate');
  await loadPage();
  await sendPageState({ blocks: [{ text: 'Clear.', isHeading: false }] });
  expect(listPageCommands().join()).toContain('No effusion.');
  expect(listPageCommands().join()).not.toContain('No mass.');
  await sendPageMessage('reportFlush');
});
