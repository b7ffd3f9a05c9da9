import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import type { LinkedCase } from '@sagitta/core/sharing/schemas.ts';
import { t } from 'i18next';
import { formatSeriesNames } from '../screens/sharing/formatSeriesNames.ts';
import { formatStudyName, joinLabels } from '../utils/caseLabels.ts';
import { bindShortcuts } from '../viewer/dom/bindShortcuts.ts';
import { mountViewport } from '../viewer/dom/mountViewport.ts';
import { setStudy } from '../viewer/state/arrangement.ts';
import { buildStacks } from '../viewer/state/study.ts';
import type { Viewer } from '../viewer/Viewer.ts';
import { createReportView, formatPatientDetails } from './createReportView.ts';
import { createViewerControls } from './createViewerControls.ts';
import { createBrandMark, createButton, createElement } from './elements.ts';
import type { LinkClient } from './LinkClient.ts';
import { formatDate, formatTimestamp } from './localization.ts';
import { createThemeToggle } from './theme.ts';

export interface StudyPage {
  /** A later call keeps the open tab, the image and the measurements. */
  showCase: (linkedCase: LinkedCase, manifest: Manifest) => void;
  unmountPage: () => void;
}

function showStacks(
  { store }: Viewer,
  linkedCase: LinkedCase,
  manifest: Manifest,
): void {
  const { caseId, studyDate, studyTime, studyDescription } = manifest;
  const stacks = buildStacks(manifest, {
    patientName: linkedCase.patientName,
    patientDetails: formatPatientDetails(linkedCase.report),
    studyName: studyDescription || formatStudyName(linkedCase),
    studyDate: studyDate
      ? joinLabels(formatDate(studyDate), studyTime?.slice(0, 5))
      : t('viewer.noStudyDate'),
    acquiredAt: null,
    isPrior: false,
  });
  setStudy(store, caseId, stacks, linkedCase.modality);
}

function listWarnings(
  { withheldSeries, includeReport }: LinkedCase,
  { series, missingFileCount, withheldFileCount }: Manifest,
): string[] {
  const totalCount = series.length + withheldSeries.length;
  if (totalCount === 0) return [t('viewer.noImages')];
  const warnings: string[] = [];
  if (withheldSeries.length > 0) {
    warnings.push(
      t('linkPage.withheld', {
        names: formatSeriesNames(withheldSeries, totalCount),
      }),
      t(includeReport ? 'linkPage.withheldUntilFinal' : 'linkPage.askSender'),
    );
  }
  if (missingFileCount + withheldFileCount > 0)
    warnings.push(t('linkPage.incomplete'));
  return warnings;
}

export function mountStudyPage(client: LinkClient, viewer: Viewer): StudyPage {
  const title = createElement('h1', {});
  const subtitle = createElement('p', { class: 'caption' });
  const warning = createElement('p', { class: 'warning', hidden: '' });
  const failureText = createElement('p', {});
  const failureNotice = createElement(
    'div',
    { class: 'failure', role: 'alert', hidden: '' },
    failureText,
    createButton(t('common.retry'), () => viewer.loader.retryFrames()),
  );
  const viewport = createElement(
    'div',
    {
      class: 'viewport',
      role: 'group',
      'aria-current': 'true',
      'aria-label': t('viewer.viewport', { number: 1 }),
    },
    failureNotice,
  );
  const controls = createViewerControls(viewer);
  const imagePanel = createElement(
    'main',
    { class: 'panel' },
    warning,
    viewport,
    controls,
  );
  const reportPanel = createElement('main', { class: 'panel', tabindex: '0' });
  const tabs = [
    { label: t('linkPage.images'), panel: imagePanel },
    { label: t('viewer.report'), panel: reportPanel },
  ].map(({ label, panel }) => ({
    panel,
    button: createButton(label, () => selectPanel(panel), ''),
  }));
  const tabBar = createElement(
    'nav',
    { class: 'tabs' },
    ...tabs.map(({ button }) => button),
  );
  let unbindShortcuts: (() => void) | undefined;

  function selectPanel(selectedPanel: HTMLElement): void {
    for (const { panel, button } of tabs) {
      panel.hidden = panel !== selectedPanel;
      button.setAttribute('aria-pressed', String(!panel.hidden));
    }
    // On the report, the arrow keys scroll the text.
    unbindShortcuts?.();
    if (selectedPanel === imagePanel)
      unbindShortcuts = bindShortcuts(viewer, () => undefined);
  }

  document.body.replaceChildren(
    createElement(
      'header',
      {},
      createBrandMark(36),
      createElement('p', { class: 'wordmark' }, t('auth.wordmark')),
      createElement('div', { class: 'heading' }, title, subtitle),
      tabBar,
      createThemeToggle(),
    ),
    imagePanel,
    reportPanel,
  );
  selectPanel(imagePanel);
  const unmountViewport = mountViewport(viewport, viewer, 0, (failure) => {
    failureNotice.hidden = failure === null;
    failureText.textContent = failure && t(`viewer.failures.${failure}`);
  });

  return {
    showCase(linkedCase, manifest) {
      title.textContent = joinLabels(
        linkedCase.patientName,
        formatStudyName(linkedCase),
      );
      subtitle.textContent = joinLabels(
        linkedCase.locationName,
        t('sharing.links.expires', {
          time: formatTimestamp(linkedCase.expiresAt),
        }),
      );
      const warnings = listWarnings(linkedCase, manifest);
      warning.hidden = warnings.length === 0;
      warning.textContent = warnings.join(' ');
      controls.hidden = manifest.series.length === 0;
      tabBar.hidden = !linkedCase.includeReport;
      reportPanel.replaceChildren(createReportView(client, linkedCase));
      showStacks(viewer, linkedCase, manifest);
    },
    unmountPage() {
      unbindShortcuts?.();
      unmountViewport();
    },
  };
}
