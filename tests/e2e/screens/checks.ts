// Each check returns its findings as lines of text.
import { translations } from './translations.ts';

/** Returns a function that takes the errors and warnings logged since its last call. */
export function recordConsoleProblems(
  page,
  { allowsFailedRequests = false } = {},
) {
  const problems = [];
  page.on('console', (message) => {
    // Chromium logs the status of a page that is itself a refusal, such as a revoked link's 410.
    const isPageStatus =
      message.location().url === page.url() &&
      /^Failed to load resource: .* 4\d\d /.test(message.text());
    const isExpected =
      isPageStatus ||
      message.text() === 'Service Worker registration blocked by Playwright' ||
      (allowsFailedRequests &&
        /^(Failed to load resource|WebSocket connection)/.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isExpected)
      problems.push(`console: ${message.text()} (${message.location().url})`);
  });
  return () => problems.splice(0);
}

/** Finds text and controls that extend past their card, button or window, where no scrolling reveals them. */
export function findOverflow(page) {
  return page.evaluate(() => {
    const AXES = [
      ['horizontal', 'overflowX', 'left', 'right'],
      ['vertical', 'overflowY', 'top', 'bottom'],
    ];
    const TOLERANCE_PX = 1.5;

    function measureOverflow(element, [, property, start, end]) {
      const box = element.getBoundingClientRect();
      // Text that can't wrap extends past its own element.
      if (hasText(element) && getComputedStyle(element).overflowX === 'visible')
        box.width = Math.max(box.width, element.scrollWidth);
      for (let parent = element; (parent = parent.parentElement);) {
        const style = getComputedStyle(parent);
        const isScrollingPage =
          parent === document.body &&
          property === 'overflowY' &&
          style.overflowY === 'visible';
        if (isScrollingPage || /auto|scroll/.test(style[property])) return 0;
        const isBoundary =
          style[property] !== 'visible' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)';
        if (!isBoundary || /inline|contents/.test(style.display)) continue;
        const bounds = parent.getBoundingClientRect();
        const excess = Math.max(
          bounds[start] - box[start],
          box[end] - bounds[end],
        );
        if (excess > TOLERANCE_PX) return Math.round(excess);
      }
      return 0;
    }

    const hasText = ({ childNodes }) =>
      [...childNodes].some((node) => node instanceof Text && node.data.trim());
    return [...document.body.querySelectorAll(':not(svg *, [inert] *)')]
      .filter(
        (element) =>
          (hasText(element) ||
            element.matches('button, input, textarea, [tabindex="0"]')) &&
          element.checkVisibility({
            opacityProperty: true,
            visibilityProperty: true,
          }) &&
          getComputedStyle(element).display !== 'inline',
      )
      .flatMap((element) =>
        AXES.flatMap((axis) => {
          const excess = measureOverflow(element, axis);
          const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
          return excess ? `${axis[0]} overflow of ${excess} px: ${name}` : [];
        }),
      );
  });
}

/** Finds text that is broken or cut after about six letters, and scroll areas lower than two rows. */
export function findCompressedContent(page) {
  return page.evaluate(() => {
    const MIN_TEXT_WIDTH_EM = 3;
    const MIN_SCROLL_HEIGHT_PX = 88;
    return [
      ...document.body.querySelectorAll(':not(svg *, [inert] *, textarea)'),
    ].flatMap((element) => {
      const { clientWidth, clientHeight, firstChild, textContent } = element;
      if (!element.checkVisibility()) return [];
      const { fontSize, overflowY, display } = getComputedStyle(element);
      const name = textContent.slice(0, 60);
      if (
        overflowY === 'auto' &&
        clientHeight < Math.min(MIN_SCROLL_HEIGHT_PX, element.scrollHeight - 1)
      )
        return `scroll area only ${clientHeight} px high: ${name}`;
      if (!(firstChild instanceof Text) || display === 'inline') return [];
      const range = new Range();
      range.selectNode(firstChild);
      const isCut =
        range.getClientRects().length > 1 ||
        element.scrollWidth > clientWidth + 1;
      return isCut && clientWidth < MIN_TEXT_WIDTH_EM * parseFloat(fontSize)
        ? `text only ${clientWidth} px wide: ${name}`
        : [];
    });
  });
}

const listTexts = (node) =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);
const getBundle = (language) =>
  translations.getResourceBundle(language, 'translation');

/** i18next shows the key of a text that it lacks, and the placeholder of a value that it lacks. */
const UNRESOLVED_PATTERN = new RegExp(
  `(^|\\s)(${Object.keys(getBundle('en')).join('|')})\\.\\w|\\{\\{`,
);

/** Text of the seeded records and a key's name, which the app's own English also has. */
const VERBATIM_TEXTS = ['Findings', 'Impression', 'Consultation', 'Delete'];

const ENGLISH_ONLY_TEXTS = new Set(listTexts(getBundle('en'))).difference(
  new Set([...listTexts(getBundle('pl')), ...VERBATIM_TEXTS]),
);

/** Finds unresolved keys and placeholders, and English texts in a Polish screen. */
export async function findMissingTranslations(page, language) {
  // A toast keeps the language that it appeared in.
  const texts = await page.evaluate(() =>
    [
      ...document.body.querySelectorAll(
        ':not(textarea, [data-testid=toastAnimatedContainer] *)',
      ),
    ]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [
        ...[...element.childNodes].map((node) => node.nodeValue),
        element.ariaLabel,
        element.getAttribute('placeholder'),
      ])
      .filter(Boolean),
  );
  return texts
    .filter(
      (text) =>
        UNRESOLVED_PATTERN.test(text) ||
        (language === 'pl' && ENGLISH_ONLY_TEXTS.has(text)),
    )
    .map((text) => `missing translation: ${text}`);
}
