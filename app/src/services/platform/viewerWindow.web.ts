import type { DisplayRequest } from '../../viewer/state/viewerState.ts';
import type {
  ActiveCase,
  ViewerWindow,
  ViewerWindowListener,
} from './ViewerWindow.types.ts';

const WINDOW_NAME = 'sagitta-images';

type Message =
  | { type: 'query' }
  | { type: 'activeCase'; activeCase: ActiveCase | null; lockName?: string }
  | { type: 'display'; caseId: string; request: DisplayRequest };

const channel = new BroadcastChannel(WINDOW_NAME);
let activeCase: ActiveCase | null = null;
let follower: ViewerWindowListener | null = null;
/** Of several tabs, the second window follows the one that was used last. */
let isLeader = false;
let leaderWatch: AbortController | undefined;

/**
 * Holds a lock for the life of this page, and returns its name. The browser
 * releases it even after a crash, which fires no `pagehide`.
 */
function acquirePageLock(): string {
  const name = `${WINDOW_NAME}-${crypto.randomUUID()}`;
  void navigator.locks.request(name, () => new Promise(() => {}));
  return name;
}

const pageLockName = isSecureContext ? acquirePageLock() : undefined;

/** Blanks the second window when the page that holds `lockName` ends. Each call replaces the previous one. */
function watchLeader(lockName: string | undefined): void {
  leaderWatch?.abort();
  if (!follower || !lockName) return;
  const { signal } = (leaderWatch = new AbortController());
  navigator.locks
    .request(lockName, { signal }, () => {
      if (!signal.aborted) follower?.onCaseChange(null);
    })
    .catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
}

function postMessage(message: Message): void {
  channel.postMessage(message);
}

function isMainWindow(): boolean {
  return window.name !== WINDOW_NAME && !follower;
}

function publishActiveCase(): void {
  if (!isMainWindow()) return;
  isLeader = true;
  postMessage({ type: 'activeCase', activeCase, lockName: pageLockName });
}

channel.addEventListener('message', ({ data }: MessageEvent<Message>) => {
  if (data.type === 'activeCase') {
    isLeader = false;
    follower?.onCaseChange(data.activeCase);
    watchLeader(data.lockName);
  } else if (data.type === 'display') {
    follower?.onDisplayRequest(data.caseId, data.request);
  } else if (isLeader) {
    publishActiveCase();
  }
});
window.addEventListener('focus', publishActiveCase);
window.addEventListener('pagehide', () => {
  if (isLeader) postMessage({ type: 'activeCase', activeCase: null });
});

export const viewerWindow: ViewerWindow = {
  isSecondWindow: () => !isMainWindow(),
  canOpen: isMainWindow,
  openWindow() {
    publishActiveCase();
    return (
      window.open(
        '/app/images',
        WINDOW_NAME,
        'popup,width=1400,height=1000',
      ) !== null
    );
  },
  announceCase(nextCase) {
    activeCase = nextCase;
    // A case that opens in a background tab isn't the one being read.
    if (isLeader || !document.hidden) publishActiveCase();
  },
  forwardRequest: (caseId, request) =>
    postMessage({ type: 'display', caseId, request }),
  followCase(listener) {
    follower = listener;
    postMessage({ type: 'query' });
    return () => (follower = null);
  },
};
