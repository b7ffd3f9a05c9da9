import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { getTestPixelValue } = requireDevModule('dicom/buildTestStudy.ts');
const { uploadTestStudy } = requireDevModule('fixtures/studies.ts');

function dragFinger(from, to) {
  const [gesture] = usePanGesture.mock.calls.findLast(
    ([config]) => config.onTouchesMove,
  );
  const createEvent = ([x, y]) => ({ changedTouches: [{ id: 0, x, y }] });
  gesture.onTouchesDown(createEvent(from));
  gesture.onTouchesMove(createEvent(to));
  gesture.onTouchesUp(createEvent(to));
}

/** Gives the GLView a new context, and returns the 16-bit textures that are uploaded to it. */
async function createGlContext() {
  const textures = [];
  const methods = {
    getParameter: () => 4096,
    texImage2D: (...parameters) =>
      parameters[2] === 'R16UI' &&
      textures.push(Int16Array.from(parameters[8])),
  };
  const gl = new Proxy(methods, {
    get: (_, name) =>
      methods[name] ?? (/^[A-Z]/.test(String(name)) ? name : () => ({})),
  });
  const [view] = screen.container.queryAll((node) => node.type === 'GLView');
  view.props.onContextCreate(gl);
  return textures;
}

test('draws, scrolls and measures a CT, and redraws in a new graphics context', async () => {
  const { id } = await uploadTestStudy(fixtures.tenant);
  await renderApp(fixtures.tenant.radiologist, `cases/${id}/viewer`);
  const surface = await screen.findByRole('adjustable', {
    name: 'Image number',
  });
  await fireEvent(surface, 'layout', {
    nativeEvent: { layout: { width: 320, height: 320 } },
  });
  const textures = await createGlContext();
  await waitFor(() =>
    expect(textures.at(-1)?.[3]).toBe(getTestPixelValue(3, 0, 0)),
  );

  dragFinger([100, 100], [100, 180]);
  expect(await screen.findByText('Image 3 / 5')).toBeVisible();
  const newTextures = await createGlContext();
  await waitFor(() =>
    expect(newTextures.at(-1)?.[3]).toBe(getTestPixelValue(3, 0, 2)),
  );

  await userEvent.press(screen.getByRole('button', { name: 'Distance' }));
  dragFinger([50, 50], [200, 250]);
  expect(await screen.findByText('25.0 mm')).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: /^Series/ }));
  await userEvent.press(
    await screen.findByRole('button', { name: /Axial lung.*Not opened/ }),
  );
  expect(await screen.findByText('Image 1 / 4')).toBeVisible();

  await userEvent.press(
    screen.getByRole('button', { name: 'Measurements and key images' }),
  );
  await userEvent.press(await screen.findByText('Series 1 · Image 3'));
  expect(await screen.findByText('Image 3 / 5')).toBeVisible();
});
