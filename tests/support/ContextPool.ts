import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Page,
} from '@playwright/test';

const MAX_IDLE_CONTEXT_COUNT = 3;

/**
 * Chromium is launched in this zone. A context in another isn't reused, because a
 * renderer process stops emulating a zone when its first page closes.
 */
export const BROWSER_TIME_ZONE = 'Europe/London';

/** A context is closed after a call to one of these, whose effect `resetEntry` doesn't undo. */
const IRREVERSIBLE_CONTEXT_METHODS = [
  'addInitScript',
  'clearPermissions',
  'exposeBinding',
  'exposeFunction',
  'grantPermissions',
  'routeWebSocket',
  'setExtraHTTPHeaders',
  'setGeolocation',
];
const IRREVERSIBLE_CLOCK_METHODS = [
  'fastForward',
  'install',
  'pauseAt',
  'resume',
  'runFor',
  'setFixedTime',
  'setSystemTime',
];

interface PoolEntry {
  optionsKey: string;
  context: BrowserContext;
  page: Page;
  isReusable: boolean;
}

function observeCalls(object, methodNames: string[], onCall: () => void) {
  for (const name of methodNames) {
    const method = object[name].bind(object);
    object[name] = (...args) => (onCall(), method(...args));
  }
}

/** Runs in the page. Unlike `context.newPage`, it stays in the same renderer process. */
function openBlankWindow() {
  const blankWindow = window.open();
  blankWindow.opener = null;
  blankWindow.sessionStorage.clear();
}

/** Replaces the context's pages with a blank one, and deletes what they stored. */
async function resetEntry(entry: PoolEntry, origin: string) {
  const { context } = entry;
  const usedPages = context.pages();
  [entry.page] = await Promise.all([
    entry.page.waitForEvent('popup'),
    entry.page.evaluate(openBlankWindow),
  ]);
  await Promise.all(usedPages.map((page) => page.close()));
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  const session = await context.newCDPSession(entry.page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await session.detach();
  // The renderer process has its own copy, which the browser updates asynchronously.
  await entry.page.evaluate(() => localStorage.clear());
}

/**
 * Gives each test a new page and empty storage in a renderer process that earlier
 * tests have used, so that V8 compiles the app once and not in every test.
 */
export class ContextPool {
  readonly #browser: Browser;
  readonly #origin: string;
  readonly #idleEntries: PoolEntry[] = [];

  constructor(browser: Browser, origin: string) {
    this.#browser = browser;
    this.#origin = origin;
  }

  /** `options` are the running test's, which a new context inherits. */
  async acquireEntry(options: BrowserContextOptions): Promise<PoolEntry> {
    const optionsKey = JSON.stringify(options);
    const index = this.#idleEntries.findIndex(
      (entry) => entry.optionsKey === optionsKey,
    );
    if (index >= 0) return this.#idleEntries.splice(index, 1)[0];

    const context = await this.#browser.newContext();
    const page = await context.newPage();
    const isReusable = options.timezoneId === BROWSER_TIME_ZONE;
    const entry = { optionsKey, context, page, isReusable };
    const preventReuse = () => void (entry.isReusable = false);
    observeCalls(context, IRREVERSIBLE_CONTEXT_METHODS, preventReuse);
    observeCalls(context.clock, IRREVERSIBLE_CLOCK_METHODS, preventReuse);
    context.on('serviceworker', preventReuse);
    return entry;
  }

  async releaseEntry(entry: PoolEntry) {
    const { context, page, isReusable } = entry;
    if (!isReusable || page.isClosed() || !page.url().startsWith(this.#origin))
      return context.close();
    try {
      await resetEntry(entry, this.#origin);
    } catch {
      // A test may end with its page crashed or navigating.
      return context.close();
    }
    if (this.#idleEntries.unshift(entry) > MAX_IDLE_CONTEXT_COUNT)
      await this.#idleEntries.pop().context.close();
  }

  async [Symbol.asyncDispose]() {
    for (const { context } of this.#idleEntries) await context.close();
  }
}
