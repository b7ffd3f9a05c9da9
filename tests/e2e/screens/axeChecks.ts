// Each check covers the open dialog or else the page, and returns its findings as lines of text.
import axe from 'axe-core';

/**
 * axe doesn't judge the contrast of text on a gradient, of text below even a
 * transparent layer, or of lines that lie above different elements, as a
 * dialog's do.
 */
const UNCOVER_TEXT_CSS = `
  div:empty:not([style*=background-color], [tabindex]),
  :has(> [data-testid=toastAnimatedContainer]),
  body:has([role=dialog]) { visibility: hidden }
  [role=alert], [role=dialog] { visibility: visible }`;

/** Runs in the page. Unlike a style element, it passes the content security policy. */
function setAdoptedStyles(css) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  document.adoptedStyleSheets = [sheet];
}

/** Runs in the page. Groups the texts by their colour, size and backgrounds, and leaves out `checkedKeys`. */
function groupUncheckedTexts(scope, checkedKeys) {
  const surfaceKeys = new Map([[null, '']]);
  function getSurfaceKey(element) {
    if (!surfaceKeys.has(element)) {
      const { backgroundColor, opacity } = getComputedStyle(element);
      const isTransparent =
        backgroundColor === 'rgba(0, 0, 0, 0)' && opacity === '1';
      surfaceKeys.set(
        element,
        getSurfaceKey(element.parentElement) +
          (isTransparent ? '' : backgroundColor + opacity),
      );
    }
    return surfaceKeys.get(element);
  }
  const texts = [
    ...scope.querySelectorAll(':not([aria-hidden=true] *)'),
  ].filter(
    (element) =>
      (element.matches('input, textarea, select') ||
        [...element.childNodes].some((node) => node instanceof Text)) &&
      element.checkVisibility(),
  );
  const textsByKey = Map.groupBy(texts, (element) => {
    const { color, fontSize } = getComputedStyle(element);
    // From 14 pt, bold text needs less contrast.
    const isLarge = parseFloat(fontSize) > 18.6;
    // axe can't judge text that is scrolled out of view.
    const isInView = element.getBoundingClientRect().bottom < innerHeight;
    return [color, isLarge, isInView, getSurfaceKey(element)].join();
  });
  for (const key of checkedKeys) textsByKey.delete(key);
  return textsByKey;
}

const getScope = (page) => page.locator('html, [role=dialog]').last();

async function runAxe(page, contextHandle, options) {
  // Evaluating axe's source costs more than a run, so it happens once per document.
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  return contextHandle.evaluate(async (context, options) => {
    // A toast may have gone since it was listed.
    const elements = [context].flat().filter((element) => element.isConnected);
    if (elements.length === 0) return [];
    const { violations } = await window['axe'].run(elements, {
      ...options,
      reporter: 'no-passes',
      selectors: false,
    });
    return violations.flatMap(({ id, impact, nodes }) =>
      nodes.map(({ html, any, all, none }) =>
        [
          `axe ${id} (${impact}):`,
          html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160),
          ...[...any, ...all, ...none].map(({ message }) => message),
        ].join(' '),
      ),
    );
  }, options);
}

/** This rule costs more than all the others, so it skips the combinations of colours in `checkedKeys`, and adds to them. */
export async function findContrastViolations(page, checkedKeys: Set<string>) {
  const textsByKey = await getScope(page).evaluateHandle(groupUncheckedTexts, [
    ...checkedKeys,
  ]);
  const keys = await textsByKey.evaluate((map) => [...map.keys()]);
  if (keys.length === 0) return [];
  for (const key of keys) checkedKeys.add(key);
  const texts = await textsByKey.evaluateHandle((map) =>
    [...map.values()].flat(),
  );
  await page.evaluate(setAdoptedStyles, UNCOVER_TEXT_CSS);
  const violations = await runAxe(page, texts, { runOnly: ['color-contrast'] });
  await page.evaluate(setAdoptedStyles, '');
  return violations;
}

/** Applies axe's other default rules, whatever their impact. */
export function findMarkupViolations(page) {
  return runAxe(page, getScope(page), {
    rules: {
      'color-contrast': { enabled: false },
      // It looks for `!important` in inline styles, which React can't write.
      'avoid-inline-spacing': { enabled: false },
    },
  });
}
