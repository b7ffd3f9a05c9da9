// The page of a share link. It shares the viewer's engine with the app, but not React or the session.
import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import { LINK_PATHS, parseLinkToken } from '@sagitta/core/sharing/rules.ts';
import type { LinkedCase } from '@sagitta/core/sharing/schemas.ts';
import { t } from 'i18next';
import {
  frameDecoder,
  hasDesktopMemory,
} from '../services/platform/frameDecoding.web.ts';
import { createFrameCache } from '../viewer/loading/createFrameCache.ts';
import { FrameLoader } from '../viewer/loading/FrameLoader.ts';
import { createLinkViewer } from './createLinkViewer.ts';
import { createButton, createElement } from './elements.ts';
import { isClosureCode, LinkClient, type ClosureCode } from './LinkClient.ts';
import { initializeLocalization } from './localization.ts';
import { mountStudyPage, type StudyPage } from './mountStudyPage.ts';
import { showBrandedPage } from './showBrandedPage.ts';
import { showPinForm } from './showPinForm.ts';
import { applyTheme } from './theme.ts';

const POLL_INTERVAL_MS = 5000;

const token = parseLinkToken(location.pathname.split('/')[2] ?? '');
const client = new LinkClient(token, closePage);
const loader = new FrameLoader(
  createFrameCache(hasDesktopMemory),
  client,
  frameDecoder,
);
let studyPage: StudyPage | undefined;
let shownRevision: string | undefined;
let isClosed = false;

/** Removes the pixels and the report. */
function closePage(code: ClosureCode): void {
  if (isClosed) return;
  isClosed = true;
  studyPage?.unmountPage();
  studyPage = undefined;
  loader.clearFrames();
  showBrandedPage(
    createElement('h1', {}, t(`linkPage.titles.${code}`)),
    createElement(
      'p',
      { class: 'secondary', role: 'alert' },
      t(`errors.${code}`),
    ),
  );
}

async function loadCase(): Promise<void> {
  const [linkedCase, manifest] = await Promise.all([
    client.fetchJson<LinkedCase>(LINK_PATHS.case),
    client.fetchJson<Manifest>(LINK_PATHS.manifest),
  ]);
  if (isClosed) return;
  studyPage ??= mountStudyPage(
    client,
    createLinkViewer(manifest.caseId, loader),
  );
  studyPage.showCase(linkedCase, manifest);
  shownRevision = linkedCase.revision;
  // Polling can't close a page that is offline.
  setTimeout(() => closePage('link_expired'), linkedCase.remainingMs);
}

/** Notices a revocation, an addendum or late images. A failed check is simply repeated. */
function scheduleRevisionCheck(): void {
  if (isClosed) return;
  setTimeout(() => {
    client
      .fetchJson<Pick<LinkedCase, 'revision'>>(LINK_PATHS.revision)
      .then(({ revision }) =>
        revision === shownRevision ? undefined : loadCase(),
      )
      .then(scheduleRevisionCheck, scheduleRevisionCheck);
  }, POLL_INTERVAL_MS);
}

function openCase(): void {
  // The token selects the case.
  loader.preloadFirstFrame({ caseId: '' });
  showBrandedPage(
    createElement(
      'p',
      { class: 'secondary', role: 'status' },
      t('linkPage.opening'),
    ),
  );
  loadCase().then(scheduleRevisionCheck, () => {
    if (isClosed) return;
    showBrandedPage(
      createElement('p', { role: 'alert' }, t('linkPage.failed')),
      createButton(t('common.retry'), openCase),
    );
  });
}

initializeLocalization();
applyTheme();
const { errorCode } = document.body.dataset;
if (isClosureCode(errorCode)) {
  closePage(errorCode);
} else if (errorCode === 'link_pin_required') {
  showPinForm(client, openCase, () => closePage('link_locked'));
} else {
  openCase();
}
