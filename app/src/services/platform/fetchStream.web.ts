import { shallow } from 'zustand/vanilla/shallow';
import { useSessionStore } from '../../store/sessionStore.ts';

declare global {
  interface Window {
    /** Started by the inline script of public/index.html. */
    firstFrameRequest?: {
      url: string;
      headers: Record<string, string>;
      controller: AbortController;
      response: Promise<Response>;
    };
  }
}

function cancelEarlyRequest(): void {
  window.firstFrameRequest?.controller.abort();
  delete window.firstFrameRequest;
}

// Its 423 would undo the next unlock, and its token and pixels must not outlast a sign-out.
useSessionStore.subscribe(({ token, isLocked }) => {
  if (!token || isLocked) cancelEarlyRequest();
});

/** The first call takes over the page's early request if it is the same, and otherwise cancels it. */
export function fetchStream(url: string, init: RequestInit): Promise<Response> {
  const started = window.firstFrameRequest;
  if (started?.url === url && shallow(started.headers, init.headers)) {
    delete window.firstFrameRequest;
    init.signal?.addEventListener('abort', () => started.controller.abort());
    return started.response;
  }
  cancelEarlyRequest();
  return fetch(url, init);
}
