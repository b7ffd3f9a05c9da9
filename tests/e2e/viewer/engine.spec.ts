import { gzipSync } from 'node:zlib';
import { chromium, expect, test } from '@playwright/test';
import { build } from 'rolldown';
import { getChromiumOptions } from '../../../dev/getChromiumOptions.ts';

async function bundleModule(path, name) {
  const { output } = await build({
    input: `app/src/viewer/${path}`,
    platform: 'browser',
    write: false,
    output: { format: 'iife', name, minify: true },
  });
  return output[0];
}

test('bundles for a page without React, zod or the session @desktop', async () => {
  for (const path of [
    'dom/mountViewport.ts',
    'dom/bindShortcuts.ts',
    'loading/FrameLoader.ts',
  ]) {
    const { code, moduleIds } = await bundleModule(path, 'engine');
    expect(
      moduleIds.filter(
        (id) =>
          !/app\/src\/viewer\/|core\/src\/|zustand\/(esm\/)?vanilla|^\0/.test(
            id,
          ),
      ),
    ).toEqual([]);
    expect(gzipSync(code).length).toBeLessThan(30_000);
  }
});

// The phone's renderer, on Chromium's WebGL 2 instead of expo-gl's.
test('draws every pixel type through its lookup table, in WebGL as in Canvas 2D @desktop', async () => {
  // The browser's own scaling, at a ratio and a position that aren't whole pixels.
  const { args = [], ...options } = getChromiumOptions();
  await using browser = await chromium.launch({
    ...options,
    args: [...args, '--force-device-scale-factor=1.25'],
  });
  const page = await browser.newPage({ viewport: null });
  await page.setContent(
    '<div style="position:absolute;left:10.3px;top:10.3px;width:208px;height:208px;contain:strict"></div>',
  );
  await page.exposeFunction('captureScreen', async () =>
    (await page.screenshot()).toString('base64'),
  );
  for (const name of ['GlRenderer', 'CanvasRenderer']) {
    await page.addScriptTag({
      content: (await bundleModule(`rendering/${name}.ts`, name)).code,
    });
  }
  const maxErrors = await page.evaluate(async () => {
    const SIZE = 260;
    const HOST_OFFSET = 13;
    const createCanvas = () =>
      Object.assign(document.createElement('canvas'), {
        width: SIZE,
        height: SIZE,
      });
    const [glCanvas, canvas] = [createCanvas(), createCanvas()];
    document.querySelector('div').append(canvas);
    const renderers = [
      [
        'gl',
        glCanvas,
        new window.GlRenderer.GlRenderer(
          glCanvas.getContext('webgl2', { antialias: false }),
        ),
      ],
      ['canvas', canvas, new window.CanvasRenderer.CanvasRenderer(canvas)],
    ];
    // An odd row length needs UNPACK_ALIGNMENT, and 257 x 256 pixels hold every 16-bit value.
    const [columns, rows] = [257, 256];
    const placements = {
      upright: [[1, 0, 0, 1, 2, 1], (x, y) => [x + 2, y + 1]],
      unsmoothed: [[1, 0, 0, 1, 0.25, 0.75], (x, y) => [x, y + 1]],
      rotated: [[0, 1, -1, 0, rows, 0], (x, y) => [rows - 1 - y, x]],
      mirrored: [[-1, 0, 0, 1, columns, 0], (x, y) => [columns - 1 - x, y]],
    };
    const readPixels = async (source) => {
      const context = createCanvas().getContext('2d');
      if (source === glCanvas) {
        context.drawImage(source, 0, 0);
      } else {
        const screenshot = new Image();
        screenshot.src = `data:image/png;base64,${await window.captureScreen()}`;
        await screenshot.decode();
        context.drawImage(screenshot, -HOST_OFFSET, -HOST_OFFSET);
      }
      return context.getImageData(0, 0, SIZE, SIZE).data;
    };
    const errors = {};
    for (const [rendererName, source, renderer] of renderers) {
      for (const [pixelType, ArrayType, firstValue, channelCount] of [
        ['int16', Int16Array, -32768, 1],
        ['uint16', Uint16Array, 0, 1],
        ['uint8', Uint8Array, 0, 1],
        ['rgb8', Uint8Array, 0, 3],
      ]) {
        const pixels = new ArrayType(rows * columns * channelCount).map(
          (_, index) => index * 7,
        );
        const values = new Uint8Array(256 ** ArrayType.BYTES_PER_ELEMENT).map(
          (_, index) => (index * 31) % 251,
        );
        for (const [placementName, [matrix, locatePixel]] of Object.entries(
          placements,
        )) {
          renderer.drawLayer(
            {
              frame: { pixelType, pixels, rows, columns },
              lookupTable: { firstValue, values },
              matrix,
              isSmoothed: placementName !== 'unsmoothed',
            },
            SIZE,
            SIZE,
          );
          const output = await readPixels(source);
          errors[`${rendererName} ${pixelType} ${placementName}`] =
            pixels.reduce((maxError, sample, index) => {
              const pixelIndex = Math.floor(index / channelCount);
              const [x, y] = locatePixel(
                pixelIndex % columns,
                Math.floor(pixelIndex / columns),
              );
              return Math.max(
                maxError,
                Math.abs(
                  output[(y * SIZE + x) * 4 + (index % channelCount)] -
                    values[sample - firstValue],
                ),
              );
            }, 0);
        }
      }
      // One bright pixel in the corner of a 4 x 4 block must still show at a quarter of the size.
      const frame = {
        pixelType: 'uint8',
        rows: 8,
        columns: 8,
        pixels: new Uint8Array(64).fill(160, 0, 1),
      };
      const lookupTable = {
        firstValue: 0,
        values: new Uint8Array(256).map((_, index) => index),
      };
      renderer.drawLayer(
        {
          frame,
          lookupTable,
          matrix: [0.25, 0, 0, 0.25, 0, 0],
          isSmoothed: true,
        },
        SIZE,
        SIZE,
      );
      errors[`${rendererName} reduced`] = Math.abs(
        (await readPixels(source))[0] - 10,
      );
      // Magnified 5 times, the centres of that pixel and of the next are at x = 2 and 7.
      for (const [isSmoothed, expectedValues] of [
        [false, [160, 160, 160, 0, 0, 0]],
        [true, [160, 128, 96, 64, 32, 0]],
      ]) {
        renderer.drawLayer(
          { frame, lookupTable, matrix: [5, 0, 0, 5, 0, 0], isSmoothed },
          SIZE,
          SIZE,
        );
        const output = await readPixels(source);
        // Skia interpolates in sixteenths of a pixel.
        errors[`${rendererName} magnified, isSmoothed ${isSmoothed}`] =
          expectedValues.filter(
            (value, index) =>
              Math.abs(output[(SIZE + 2 + index) * 4] - value) >
              (isSmoothed ? 160 / 16 : 0),
          ).length;
      }
    }
    return Object.entries(errors);
  });
  expect(maxErrors).toHaveLength(38);
  expect(maxErrors.filter(([, error]) => error !== 0)).toEqual([]);
});
