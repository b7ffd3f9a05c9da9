import { shallow } from 'zustand/vanilla/shallow';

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

/** The first call takes over the page's early request if it is the same, and otherwise cancels it. */
export function fetchStream(url: string, init: RequestInit): Promise<Response> {
  const started = window.firstFrameRequest;
  delete window.firstFrameRequest;
  if (started?.url === url && shallow(started.headers, init.headers)) {
    init.signal?.addEventListener('abort', () => started.controller.abort());
    return started.response;
  }
  started?.controller.abort();
  return fetch(url, init);
}
