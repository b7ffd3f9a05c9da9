import type { Page } from '@playwright/test';
import { expect, openApp } from '../../support/browserTest.ts';
import { catalogue, type Action, type CatalogueEntry } from './catalogue.ts';
import { translations } from './translations.ts';

const DESKTOP_WIDTH = 900;
const DATA_RESOURCE_TYPES = ['fetch', 'xhr'];
const SESSION_PATH_PATTERN = /^\/(auth|health|me|socket\.io)\b/;
export const PLACEHOLDER_SELECTOR =
  '[role=progressbar]:not([aria-valuenow]), [aria-busy=true]';

/** Runs in the page. True if nothing is loading and three frames pass without a DOM change. */
async function checkRenderIdle(placeholderSelector) {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  for (let index = 0; index < 3; index++)
    await new Promise(requestAnimationFrame);
  observer.disconnect();
  const isShown = (selector) =>
    [...document.querySelectorAll(selector)].some((element) =>
      element.checkVisibility(),
    );
  return (
    !hasChanged &&
    // The viewer's tools and panels mount after its first image.
    (!isShown('canvas[aria-busy]') || isShown('[role=toolbar] button')) &&
    document.body.innerText !== '' &&
    !isShown(placeholderSelector)
  );
}

/** Opens the catalogue's screens in one page, which loads the app once per user. */
export class ScreenDriver {
  readonly page: Page;
  readonly server;
  readonly seed;
  themeName = 'dark';
  language = 'en';
  readonly t = (key, options?) =>
    translations.t(key, { ...options, lng: this.language });

  #userName;
  #pendingRequests = new Set();
  #interception;
  #suspendedRoutes;

  constructor(page, server, seed) {
    this.page = page;
    this.server = server;
    this.seed = seed;
    page.on('request', (request) => {
      if (request.isNavigationRequest()) this.#pendingRequests.clear();
      if (
        DATA_RESOURCE_TYPES.includes(request.resourceType()) ||
        request.url().includes('/_expo/')
      )
        this.#pendingRequests.add(request);
    });
    for (const event of ['requestfinished', 'requestfailed'])
      page.on(event, (request) => this.#pendingRequests.delete(request));
  }

  /** Call it before the first screen opens. */
  async setPreferences({ themeName = 'dark', language = 'en' }) {
    Object.assign(this, { themeName, language });
    await this.page.addInitScript(([key, initialValue]) => {
      localStorage[key] ??= initialValue;
      // The share link's page follows the browser's language.
      Object.defineProperty(navigator, 'languages', {
        value: [
          JSON.parse(localStorage[key]).state.language,
          ...navigator.languages,
        ],
      });
    }, this.#serializePreferences());
  }

  /** Switches to the other theme and the other language in place, as another window of the app would. */
  async togglePreferences() {
    this.themeName = this.themeName === 'dark' ? 'light' : 'dark';
    this.language = this.language === 'en' ? 'pl' : 'en';
    await this.page.evaluate(([key, value]) => {
      localStorage[key] = value;
      dispatchEvent(new StorageEvent('storage', { key }));
    }, this.#serializePreferences());
    await this.waitUntilIdle();
  }

  #serializePreferences() {
    const { themeName, language } = this;
    return [
      'sagitta.preferences',
      JSON.stringify({ state: { themeName, language }, version: 0 }),
    ];
  }

  /** Leaves requests for a tenant's data unanswered, so that screens stay in their loading state. */
  async suspendRequests() {
    this.#suspendedRoutes = [];
    await (this.#interception ??= this.page.route(
      ({ pathname }) => !SESSION_PATH_PATTERN.test(pathname),
      (route) => {
        if (!DATA_RESOURCE_TYPES.includes(route.request().resourceType()))
          return route.continue();
        if (!this.#suspendedRoutes) return route.fulfill({ status: 500 });
        this.#pendingRequests.delete(route.request());
        this.#suspendedRoutes.push(route);
      },
    ));
  }

  /** Answers the suspended requests, and those that follow, with status 500. */
  async failRequests() {
    const routes = this.#suspendedRoutes;
    this.#suspendedRoutes = undefined;
    await Promise.all(routes.map((route) => route.fulfill({ status: 500 })));
    await this.waitUntilIdle();
  }

  /** Calls `onScreen(name)` on each screen and state of a user. One that doesn't open fails the test softly. */
  async visitScreens(userName, onScreen, entryPattern = /./) {
    for (const entry of catalogue[userName]) {
      if (!entryPattern.test(entry.name)) continue;
      await this.#visitEntry(userName, entry, onScreen).catch((error) => {
        if (this.page.isClosed()) throw error;
        expect.soft(error.message, `opening ${entry.name}`).toBeUndefined();
        this.#userName = undefined;
      });
    }
  }

  async #visitEntry(userName, entry: CatalogueEntry, onScreen) {
    await this.openPath(userName, entry.path);
    await onScreen(entry.name);
    const isDesktop = this.page.viewportSize().width >= DESKTOP_WIDTH;
    for (const [stateName, action] of Object.entries({
      ...(isDesktop ? entry.desktopStates : entry.phoneStates),
      ...entry.states,
    })) {
      await this.closeDialog();
      await this.runAction(action);
      await onScreen(`${entry.name}, ${stateName}`);
    }
  }

  async openPath(userName, pathPattern) {
    const { page, seed, server } = this;
    const path = pathPattern.replace(/:(\w+)/g, (_, name) => seed.ids[name]);
    if (path.startsWith('/')) {
      await page.goto(server.url + path);
    } else if (userName === this.#userName) {
      await this.closeDialog();
      await page.evaluate((url) => {
        history.replaceState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${path}`);
    } else {
      await openApp(page, seed[userName], path);
    }
    this.#userName = userName;
    await this.waitUntilIdle();
    expect(page.url()).toContain(path.split('?')[0]);
  }

  async runAction(action: Action) {
    if (Array.isArray(action))
      for (const key of action) await this.pressControl(key);
    else await action(this);
    await this.waitUntilIdle();
  }

  /** The first tab or button whose name starts with the text of `key`, in the open dialog if there is one. */
  getControl(key, options?) {
    const name = new RegExp(`^${RegExp.escape(this.t(key, options))}(?![a-z])`);
    const scope = this.page.locator('body, [role=dialog]').last();
    return scope
      .getByRole('tab', { name })
      .or(scope.getByRole('button', { name }))
      .first();
  }

  async pressControl(key, options?) {
    await this.getControl(key, options).click();
    await this.waitUntilIdle();
  }

  async closeDialog() {
    const dialog = this.page.locator('[role=dialog]');
    if ((await dialog.count()) === 0) return;
    // A critical result's dialog ignores input at first.
    await expect(async () => {
      await this.page.keyboard.press('Escape');
      expect(await dialog.count()).toBe(0);
    }).toPass({ timeout: 20_000 });
  }

  waitUntilIdle() {
    const placeholderSelector = this.#suspendedRoutes
      ? ':not(*)'
      : PLACEHOLDER_SELECTOR;
    const isIdle = async () =>
      this.#pendingRequests.size === 0 &&
      (await this.page.evaluate(checkRenderIdle, placeholderSelector)) &&
      this.#pendingRequests.size === 0;
    return expect
      .poll(isIdle, {
        message: 'the screen has loaded',
        intervals: [20],
        timeout: 60_000,
      })
      .toBe(true);
  }
}
