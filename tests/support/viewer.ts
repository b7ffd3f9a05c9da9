import { expect } from '@playwright/test';
import { dragMouse, dragPointer } from './viewerGestures.ts';

export { dragTwoFingers, pinchViewport } from './viewerGestures.ts';

/** The viewport with this one-based number, or else the active one. */
export function getViewport(page, viewportNumber?) {
  return viewportNumber
    ? page.getByRole('group', { name: `Viewport ${viewportNumber}` })
    : page
        .getByRole('group', { name: /^Viewport \d/ })
        .and(page.locator('[aria-current=true]'));
}

/** One item of the overlay, such as `window`, `zoom` or `leftLetter`. */
export function getOverlayItem(page, key, viewportNumber?) {
  return getViewport(page, viewportNumber).locator(`[data-overlay="${key}"]`);
}

/** Resolves once the viewer has drawn the input that it has received. */
function waitForRender(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function waitForLosslessFrame(
  page,
  { imageNumber, viewportNumber } = {},
) {
  const viewport = getViewport(page, viewportNumber);
  await waitForRender(page);
  if (imageNumber)
    await expect(viewport.getByRole('slider')).toHaveAttribute(
      'aria-valuenow',
      `${imageNumber}`,
    );
  await viewport.locator('canvas[aria-busy=false]').waitFor();
}

/** Presses a toolbar button by its name, whether or not it is under "More tools". */
export async function runViewerCommand(page, name) {
  const toolbar = page.getByRole('toolbar', { name: 'Viewer tools' });
  await toolbar.getByRole('button').first().waitFor();
  const button = toolbar.getByRole('button', { name, exact: true });
  if (await button.isVisible()) {
    await button.click();
  } else {
    await toolbar.getByRole('button', { name: 'More tools' }).click();
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
  }
  await waitForRender(page);
}

export async function openSeries(page, name) {
  await getViewport(page).waitFor();
  const strip = page.getByRole('group', { name: 'Series', exact: true });
  if (!(await strip.isVisible()))
    await page.getByRole('button', { name: /^Series/ }).click();
  await strip
    .or(page.getByRole('dialog'))
    .getByRole('button', { name })
    .click();
  await waitForLosslessFrame(page);
}

/** Goes to a one-based image number of the active viewport, by keyboard. */
export async function goToImage(page, imageNumber) {
  await getViewport(page).getByRole('slider').press('Home');
  const offset = imageNumber - 1;
  const keys = [
    ...Array(Math.floor(offset / 10)).fill('PageDown'),
    ...Array(offset % 10).fill('ArrowDown'),
  ];
  for (const key of keys) await page.keyboard.press(key);
  await waitForLosslessFrame(page, { imageNumber });
}

/** The page coordinates of the centre of the image pixel [x, y]. */
export async function locateImagePixel(page, pixel) {
  await waitForRender(page);
  return getViewport(page)
    .locator('canvas')
    .evaluate((canvas, [x, y]) => {
      const { left, top } = canvas.parentElement.getBoundingClientRect();
      const point = new DOMMatrix(
        `matrix(${canvas.dataset.imageMatrix})`,
      ).transformPoint({ x: x + 0.5, y: y + 0.5 });
      return [left + point.x, top + point.y];
    }, pixel);
}

/** Drags between two image pixels: with a finger on a touch screen, and otherwise with the mouse. */
export async function dragOnImage(page, fromPixel, toPixel) {
  await dragPointer(
    page,
    await locateImagePixel(page, fromPixel),
    await locateImagePixel(page, toPixel),
  );
}

/** The canvas's [r, g, b] at each image pixel as it is displayed now; null outside the viewport. */
export async function readCanvasColors(page, pixels) {
  await waitForRender(page);
  return getViewport(page)
    .locator('canvas')
    .evaluate((canvas, pixels) => {
      const matrix = new DOMMatrix(
        `scale(${devicePixelRatio}) matrix(${canvas.dataset.imageMatrix})`,
      );
      const [width, height] = ['clientWidth', 'clientHeight'].map((name) =>
        Math.floor(canvas.parentElement[name] * devicePixelRatio),
      );
      // Repeats the compositor's step, which engine.spec.ts checks on screenshots.
      const { transform, imageRendering } = getComputedStyle(canvas);
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.imageSmoothingEnabled = imageRendering !== 'pixelated';
      context.setTransform(
        new DOMMatrix()
          .scale(devicePixelRatio)
          .multiply(new DOMMatrix(transform))
          .scale(1 / devicePixelRatio),
      );
      context.drawImage(canvas, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      return pixels.map(([column, row]) => {
        const { x, y } = matrix.transformPoint({
          x: column + 0.5,
          y: row + 0.5,
        });
        if (x < 0 || y < 0 || x >= width || y >= height) return null;
        const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
        return [...data.subarray(offset, offset + 3)];
      });
    }, pixels);
}

/**
 * The exact 8-bit gray value of each image pixel. It reads them at 1:1 without
 * smoothing, pans to those outside the viewport, and fits the image afterwards.
 */
export async function readDisplayValues(page, pixels) {
  const slider = getViewport(page).getByRole('slider');
  await slider.pressSequentially('on');
  let colors = await readCanvasColors(page, pixels);
  const box = await getViewport(page).locator(':has(> canvas)').boundingBox();
  const center = [box.x + box.width / 2, box.y + box.height / 2];
  for (const [index, pixel] of pixels.entries()) {
    if (colors[index]) continue;
    const [x, y] = await locateImagePixel(page, pixel);
    await dragMouse(
      page,
      center,
      [2 * center[0] - x, 2 * center[1] - y],
      'middle',
    );
    const visibleColors = await readCanvasColors(page, pixels);
    colors = colors.map(
      (color, colorIndex) => color ?? visibleColors[colorIndex],
    );
  }
  await slider.pressSequentially('fn');
  return colors.map((color) => color[0]);
}
