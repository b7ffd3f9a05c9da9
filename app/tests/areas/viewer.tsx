import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { pressButton, pressText } from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { addOverlayPlane } = requireDevModule('dicom/addOverlayPlane.ts');
const { buildTestStudy, getTestPixelValue } = requireDevModule(
  'dicom/buildTestStudy.ts',
);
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

async function openViewer(files?) {
  const { id } = await uploadTestStudy(fixtures.tenant, files);
  await renderApp(fixtures.tenant.radiologist, `cases/${id}/viewer`);
  const surface = await screen.findByRole('adjustable', {
    name: 'Image number',
  });
  await fireEvent(surface, 'layout', {
    nativeEvent: { layout: { width: 320, height: 320 } },
  });
}

test('draws, scrolls and measures a CT, and redraws in a new graphics context', async () => {
  await openViewer();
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

test('gives a shutter and an overlay plane the matrix of their rotated image with non-square pixels', async () => {
  const attributes = {
    ShutterShape: 'CIRCULAR',
    CenterOfCircularShutter: [30, 34],
    RadiusOfCircularShutter: 20,
  };
  const { files } = buildTestStudy({
    series: [{ sliceCount: 1, pixelSpacing: [1, 0.5], attributes }],
  });
  await openViewer([addOverlayPlane(files[0].bytes, { bitmap: ['##'] })]);
  await pressButton('More tools');
  await pressText('Rotate right');

  // A pixel is 2.5 wide and 5 high before the rotation.
  const matrix = [0, 2.5, -5, 0, 320, 80].map((value) => expect.closeTo(value));
  await waitFor(() =>
    expect(
      screen.container
        .queryAll((node) => node.type === 'RNSVGPath' && node.props.matrix)
        .map(({ props }) => props),
    ).toMatchObject([
      { matrix, fillRule: 0, d: expect.stringContaining('a20 10 ') },
      { matrix, d: 'M0 0h2v1h-2z' },
      { matrix, d: 'M0 0h2v1h-2z' },
    ]),
  );
});
