// Input in page coordinates. Touches go through Chromium's own input pipeline.

const STEP_COUNT = 6;

/** Returns a function that sends one touch event; finger `id` is at `points[id]`, and a null leaves it out. */
export async function openTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  return async (type, points = []) => {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.flatMap((point, id) =>
        point ? { id, x: point[0], y: point[1] } : [],
      ),
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  };
}

export async function moveFingers(sendTouch, fromPoints, toPoints) {
  for (let step = 1; step <= STEP_COUNT; step++) {
    await sendTouch(
      'touchMove',
      fromPoints.map((point, id) =>
        point?.map(
          (value, axis) =>
            value + ((toPoints[id][axis] - value) * step) / STEP_COUNT,
        ),
      ),
    );
  }
}

async function dragFingers(page, fromPoints, toPoints) {
  const sendTouch = await openTouchscreen(page);
  await sendTouch('touchStart', fromPoints);
  await moveFingers(sendTouch, fromPoints, toPoints);
  await sendTouch('touchEnd');
}

export async function dragMouse(page, from, to, button = 'left') {
  await page.mouse.move(...from);
  await page.mouse.down({ button });
  await page.mouse.move(...to, { steps: 2 });
  await page.mouse.up({ button });
}

export async function dragPointer(page, from, to) {
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  await (hasTouch
    ? dragFingers(page, [from], [to])
    : dragMouse(page, from, to));
}

export async function getViewportCenter(page) {
  const box = await page
    .locator('[aria-current=true] :has(> canvas)')
    .boundingBox();
  return [box.x + box.width / 2, box.y + box.height / 2];
}

/** Spreads two fingers by `scale`, about `center` or the active viewport's centre. */
export async function pinchViewport(page, scale, center?) {
  const [x, y] = center ?? (await getViewportCenter(page));
  const getTouchPoints = (radius) => [
    [x, y - radius],
    [x, y + radius],
  ];
  await dragFingers(page, getTouchPoints(40), getTouchPoints(40 * scale));
}

export async function dragTwoFingers(page, [dx, dy]) {
  const [x, y] = await getViewportCenter(page);
  const fingers = [
    [x - 40, y],
    [x + 40, y],
  ];
  await dragFingers(
    page,
    fingers,
    fingers.map((finger) => [finger[0] + dx, finger[1] + dy]),
  );
}
