import { expect, test } from 'vitest';
import {
  buildTestStack,
  listPositions,
} from '../../../../tests/support/viewerStacks.ts';
import { getReferenceLine } from '../geometry/patientSpace.ts';
import {
  closePrior,
  requestDisplay,
  setStudy,
  setViewportCount,
} from './arrangement.ts';
import { advanceCine } from './cine.ts';
import {
  isOffLinkedLevel,
  linkAtCurrentFrames,
  scrollToFrame,
} from './scrolling.ts';
import { createViewerStore, updateViewport } from './viewerState.ts';
import { CT_PRESETS } from './windows.ts';

const CORONAL = [
  [1, 0, 0],
  [0, 0, -1],
];

function createPair(...stacks) {
  const store = createViewerStore('current');
  setStudy(store, 'current', stacks);
  setViewportCount(store, 2);
  return store;
}

const getFrameIndexes = (store) =>
  store
    .getState()
    .viewports.slice(0, 2)
    .map((viewport) => viewport?.frameIndex);

test('links by position, not by index, within a frame of reference', () => {
  const store = createPair(
    buildTestStack(listPositions(50)),
    buildTestStack(listPositions(10, -5, 45)),
  );
  scrollToFrame(store, 0, 31);
  expect(getFrameIndexes(store)).toEqual([31, 3]);
  store.setState({ isLinked: false });
  scrollToFrame(store, 0, 0);
  expect(getFrameIndexes(store)).toEqual([0, 3]);
});

test('keeps a linked multi-phase series in its phase', () => {
  const volume = listPositions(5);
  const store = createPair(
    buildTestStack(volume),
    buildTestStack([...volume, ...volume, ...volume]),
  );
  scrollToFrame(store, 1, 9);
  expect(getFrameIndexes(store)).toEqual([4, 9]);
  scrollToFrame(store, 0, 0);
  expect(getFrameIndexes(store)).toEqual([0, 5]);
});

test.each([
  ['another plane', { orientation: CORONAL }],
  ['another frame of reference', { frameOfReferenceUid: '4.5.6' }],
  ['no position', { position: null }],
])('does not link a series with %s', (_, info) => {
  const store = createPair(
    buildTestStack(listPositions(9)),
    buildTestStack(listPositions(9), info),
  );
  scrollToFrame(store, 0, 6);
  expect(getFrameIndexes(store)).toEqual([6, 0]);
});

test("links a prior only at the reader's offset, which survives scrolling past its end", () => {
  const store = createPair(buildTestStack(listPositions(40)));
  requestDisplay(store, { caseId: 'prior' });
  setStudy(store, 'prior', [
    buildTestStack(listPositions(10, 2, 5), { caseId: 'prior' }),
  ]);
  scrollToFrame(store, 0, 10);
  scrollToFrame(store, 1, 2);
  expect(getFrameIndexes(store)).toEqual([10, 2]);
  linkAtCurrentFrames(store, 1);
  const isPriorOffLevel = () =>
    isOffLinkedLevel(store.getState(), store.getState().viewports[1]);
  store.setState({ activeIndex: 0 });
  scrollToFrame(store, 0, 39);
  expect(isPriorOffLevel()).toBe(true);
  scrollToFrame(store, 0, 16);
  expect(isPriorOffLevel()).toBe(false);
  expect(getFrameIndexes(store)).toEqual([16, 5]);
  closePrior(store, 'prior');
  expect(getFrameIndexes(store)).toEqual([16, undefined]);
});

test('shows a requested late series once the manifest has it', () => {
  const [stack, lateStack] = [buildTestStack([0]), buildTestStack([0])];
  const store = createPair(stack);
  requestDisplay(store, { caseId: 'current', seriesId: lateStack.id });
  setStudy(store, 'current', [stack, lateStack]);
  expect(store.getState().viewports[0].stack).toBe(lateStack);
});

test('returns to a series at the frame and window that it had', () => {
  const stacks = [
    buildTestStack(listPositions(9)),
    buildTestStack(listPositions(9)),
  ];
  const store = createViewerStore('current');
  setStudy(store, 'current', stacks);
  updateViewport(store, 0, {
    frameIndex: 6,
    voi: CT_PRESETS.lung,
    isPlaying: true,
  });
  const showStack = ({ id }) => {
    requestDisplay(store, { caseId: 'current', seriesId: id });
    return store.getState().viewports[0];
  };
  expect(showStack(stacks[1])).toMatchObject({ frameIndex: 0, voi: null });
  expect(showStack(stacks[0])).toMatchObject({
    frameIndex: 6,
    voi: CT_PRESETS.lung,
    isPlaying: false,
  });
});

test('draws an axial slice across a coronal image at its level', () => {
  const [axial, distantAxial] = buildTestStack([70, 200]).frames;
  const [coronal] = buildTestStack([100], {
    orientation: CORONAL,
    spacing: { row: 2, column: 1 },
  }).frames;
  expect(getReferenceLine(axial.plane, coronal.plane)).toEqual([
    [128, 15.5],
    [0, 15.5],
  ]);
  expect(getReferenceLine(distantAxial.plane, coronal.plane)).toBeNull();
});

test.each([
  [40, 25],
  [8, 125 % 120],
])(
  'plays frames of %d ms at their rate on a 60 Hz screen',
  (frameTimeMs, expectedIndex) => {
    const stack = buildTestStack(listPositions(120), { frameTimeMs });
    let cine = { frameIndex: 0, elapsedMs: 0 };
    for (let tick = 0; tick < 60; tick++)
      cine = advanceCine(
        { stack, ...cine },
        cine.elapsedMs + 16.67,
        () => true,
      );
    expect(cine.frameIndex).toBe(expectedIndex);
    expect(
      advanceCine({ stack, frameIndex: 3 }, 500, () => false).frameIndex,
    ).toBe(3);
  },
);
