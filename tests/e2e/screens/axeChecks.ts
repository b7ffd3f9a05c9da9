// Each check covers the open dialog or else the page, and returns its findings as lines of text.
import axe from 'axe-core';

/** Runs in the page. Returns the texts whose colours, size and backgrounds no earlier call has returned. */
function listUncheckedTexts(scope) {
  const checkedKeys = (window['checkedColorKeys'] ??= new Set());
  function getSurfaceKey(element) {
    if (!element) return '';
    const { backgroundColor, opacity } = getComputedStyle(element);
    const isTransparent =
      backgroundColor === 'rgba(0, 0, 0, 0)' && opacity === '1';
    return (
      getSurfaceKey(element.parentElement) +
      (isTransparent ? '' : backgroundColor + opacity)
    );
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
    const { color, fontSize, fontWeight } = getComputedStyle(element);
    // axe can't judge text that is scrolled out of view.
    const isInView = element.getBoundingClientRect().bottom < innerHeight;
    return [
      color,
      fontSize,
      fontWeight,
      isInView,
      getSurfaceKey(element),
    ].join();
  });
  return [...textsByKey].flatMap(([key, elements]) => {
    if (checkedKeys.has(key)) return [];
    checkedKeys.add(key);
    return elements;
  });
}

const getScope = (page) => page.locator('html, [role=dialog]').last();

async function runAxe(page, contextHandle, options) {
  // Evaluating axe's source costs more than a run, so it happens once per document.
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  return contextHandle.evaluate(async (context, options) => {
    if (context.length === 0) return [];
    const { violations } = await window['axe'].run(context, {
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

/** This rule costs more than all the others, so a document is checked once per combination of colours. */
export async function findContrastViolations(page) {
  return runAxe(page, await getScope(page).evaluateHandle(listUncheckedTexts), {
    runOnly: ['color-contrast'],
  });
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
