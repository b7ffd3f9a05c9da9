import { pick } from '@react-native-documents/picker';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter } from 'react-native';

export async function pressControl(role, name) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export const pressButton = (name) => pressControl('button', name);

export async function pressText(text) {
  await userEvent.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Presses the button that opens the system's picker, and answers that with a new file. */
export async function pickFile(buttonName, name, bytes) {
  const file = new File(Paths.document, name);
  await file.write(new Uint8Array(bytes));
  pick.mockResolvedValueOnce([{ uri: file.uri, name }]);
  await pressButton(buttonName);
  return file;
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeVisible();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export function emitDeviceEvent(name, payload) {
  return act(() => DeviceEventEmitter.emit(name, payload));
}
