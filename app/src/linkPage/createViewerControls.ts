import { t } from 'i18next';
import { Eraser, Layers, Move, Ruler, SunMedium, Undo2, ZoomIn } from 'lucide';
import { joinLabels } from '../utils/caseLabels.ts';
import { COMMANDS, selectTool, selectVoi } from '../viewer/input/commands.ts';
import { requestDisplay } from '../viewer/state/arrangement.ts';
import { listPresets, type Preset } from '../viewer/state/listPresets.ts';
import { formatSeriesName, type Stack } from '../viewer/state/study.ts';
import {
  getActiveViewport,
  getCurrentFrame,
  type ViewerState,
} from '../viewer/state/viewerState.ts';
import type { Viewer } from '../viewer/Viewer.ts';
import { createElement, createIconButton } from './elements.ts';

const TOOL_ICONS = [
  ['scroll', Layers],
  ['window', SunMedium],
  ['pan', Move],
  ['zoom', ZoomIn],
  ['distance', Ruler],
] as const;

function observeState(
  { store }: Viewer,
  onState: (state: ViewerState) => void,
): void {
  onState(store.getState());
  store.subscribe(onState);
}

function createSeriesSelect(viewer: Viewer): HTMLElement {
  const { store } = viewer;
  const { caseId } = store.getState();
  const select = createElement('select', {
    'aria-label': t('viewer.actions.series'),
  });
  select.addEventListener('change', () =>
    requestDisplay(store, { caseId, seriesId: select.value }),
  );
  let listedStacks: Stack[] | undefined;
  observeState(viewer, (state) => {
    if (state.stacksByCaseId[caseId] !== listedStacks) {
      listedStacks = state.stacksByCaseId[caseId];
      select.replaceChildren(
        ...(listedStacks ?? []).map(
          (stack) =>
            new Option(
              joinLabels(
                formatSeriesName(stack),
                t('viewer.series.imageCount', { count: stack.frameCount }),
              ),
              stack.id,
            ),
        ),
      );
    }
    const seriesId = getActiveViewport(state)?.stack.id ?? '';
    if (select.value !== seriesId) select.value = seriesId;
  });
  return select;
}

function createPresetSelect(viewer: Viewer): HTMLElement {
  const select = createElement('select', {
    'aria-label': t('viewer.actions.presets'),
  });
  const customOption = createElement(
    'option',
    { hidden: '', disabled: '' },
    t('linkPage.customWindow'),
  );
  let presets: Preset[] = [];
  let listedStack: Stack | undefined;
  select.addEventListener('change', () =>
    selectVoi(viewer, presets[select.selectedIndex]?.voi ?? null),
  );
  observeState(viewer, (state) => {
    const viewport = getActiveViewport(state);
    if (!viewport) return;
    if (viewport.stack !== listedStack) {
      listedStack = viewport.stack;
      presets = listPresets(t, getCurrentFrame(viewport));
      select.replaceChildren(
        ...presets.map(({ label }) => new Option(label)),
        customOption,
      );
    }
    const index = presets.findIndex(({ voi }) => voi === viewport.voi);
    select.selectedIndex = index < 0 ? presets.length : index;
  });
  return select;
}

export function createViewerControls(viewer: Viewer): HTMLElement {
  const toolButtons = TOOL_ICONS.map(([tool, icon]) => {
    const button = createIconButton(icon, t(`viewer.actions.${tool}`), () =>
      selectTool(viewer, tool),
    );
    observeState(viewer, (state) =>
      button.setAttribute('aria-pressed', String(state.tool === tool)),
    );
    return button;
  });
  const hint = createElement('p', { class: 'caption' });
  observeState(viewer, ({ tool }) => {
    if (hint.dataset.tool === tool) return;
    hint.dataset.tool = tool;
    hint.textContent = joinLabels(
      t(`viewer.actions.${tool}`),
      t(`viewer.hints.${tool}`),
    );
  });
  return createElement(
    'div',
    { class: 'controls' },
    createSeriesSelect(viewer),
    createPresetSelect(viewer),
    createElement(
      'div',
      { role: 'toolbar', 'aria-label': t('viewer.toolbar') },
      ...toolButtons,
      createIconButton(Eraser, t('linkPage.clearMeasurements'), () =>
        viewer.store.setState({ measurementsByCaseId: {}, draft: null }),
      ),
      createIconButton(Undo2, t('viewer.actions.reset'), () =>
        COMMANDS.reset(viewer),
      ),
    ),
    hint,
  );
}
