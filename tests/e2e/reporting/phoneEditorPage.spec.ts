// Runs the page of the phone's editor (pell's HTML and PAGE_SCRIPT) in Chromium,
// the engine of Android's WebView.
import { readFile } from 'node:fs/promises';
import { expect, test as baseTest } from '@playwright/test';
import { sanitizeReportHtml } from '@sagitta/core/reports/document/sanitizeReportHtml.ts';
import { describeSelection } from '@sagitta/core/reports/document/textPositions.ts';
import {
  expandMacro,
  insertAtPoint,
  selectAdjacentField,
} from '../../../app/src/screens/report/editor/editorCommands.ts';
import {
  buildPageCommand,
  PAGE_SCRIPT,
} from '../../../app/src/screens/report/richText/pell/pageScript.ts';
import { focusSection, typeInSection } from '../../support/reportSteps.ts';

// The package's entry point imports React Native, so the page's module is loaded alone.
const PELL_PAGE_MODULE = new URL(
  import.meta.resolve('react-native-pell-rich-editor/src/editor.js'),
);

const test = baseTest.extend({
  editor: async ({ page }, use) => {
    const pellHtml = await page.evaluate(
      async (source) => {
        const { createHTML } = await import(
          `data:text/javascript,${encodeURIComponent(source)}`
        );
        window.messages = [];
        window.ReactNativeWebView = {
          postMessage: (json) => window.messages.push(JSON.parse(json)),
        };
        return createHTML({ useContainer: false, pasteAsPlainText: true });
      },
      await readFile(PELL_PAGE_MODULE, 'utf8'),
    );
    await page.setContent(pellHtml);
    const scripts = [PAGE_SCRIPT];
    const state = {};
    const editor = {
      readText: () => state,
      /** Delivers the queued commands, and returns what the page has reported. */
      async exchangeMessages() {
        scripts.push(buildPageCommand('flushCommands'));
        const messages = await page.evaluate((queuedScripts) => {
          queuedScripts.forEach((script) => new Function(script)());
          document
            .querySelector('[contenteditable]')
            .dispatchEvent(new Event('blur'));
          return window.messages.splice(0);
        }, scripts.splice(0));
        expect(messages).toContainEqual({ type: 'reportFlush' });
        for (const { type, data } of messages) {
          if (type === 'reportState') Object.assign(state, data);
          if (type === 'reportWordEnd') state.lastWord = data;
        }
        return { ...state, html: sanitizeReportHtml(state.html ?? '') };
      },
    };
    for (const name of [
      'loadHtml',
      'selectRange',
      'replaceRange',
      'insertBlocks',
      'toggleFormat',
    ]) {
      editor[name] = (...parameters) =>
        scripts.push(buildPageCommand(name, ...parameters));
    }
    editor.loadHtml(
      '<h2>Findings</h2><p>Clear.</p><h2>Impression</h2><p></p>',
      'Report text',
    );
    await editor.exchangeMessages();
    await use(editor);
  },
});

test.describe("the phone editor's page", { tag: '@phone' }, () => {
  test('expands a macro, selects its fields and formats text', async ({
    page,
    editor,
  }) => {
    await typeInSection(page, 'Findings', ' .nod ');
    const { lastWord } = await editor.exchangeMessages();
    expandMacro(editor, lastWord, [
      { shortcut: 'nod', text: '[size] mm\nin the [lobe].' },
    ]);
    await editor.exchangeMessages();
    await page.keyboard.type('<5');
    await editor.exchangeMessages();
    selectAdjacentField(editor, 'next');
    await editor.exchangeMessages();
    await page.keyboard.type('apex');

    await focusSection(page, 'Impression');
    editor.toggleFormat('orderedList');
    editor.toggleFormat('bold');
    expect((await editor.exchangeMessages()).formats).toEqual([
      'bold',
      'orderedList',
    ]);
    await page.keyboard.type('Nodule');
    expect((await editor.exchangeMessages()).html).toBe(
      '<h2>Findings</h2><p>Clear. &lt;5 mm<br>in the apex.</p><h2>Impression</h2><ol><li><strong>Nodule</strong></li></ol>',
    );
  });

  test('inserts text at a remembered point while the user types elsewhere', async ({
    page,
    editor,
  }) => {
    await focusSection(page, 'Impression');
    const point = describeSelection(await editor.exchangeMessages());
    await typeInSection(page, 'Findings', '\nNo');
    await editor.exchangeMessages();
    insertAtPoint(editor, { text: '"); <b>Normal</b>', point });
    await editor.exchangeMessages();
    await page.keyboard.type(' mass.');
    expect((await editor.exchangeMessages()).html).toBe(
      '<h2>Findings</h2><p>Clear.</p><p>No mass.</p><h2>Impression</h2><p>"); &lt;b&gt;Normal&lt;/b&gt;</p>',
    );
  });

  test('labels AI-suggested text until its words are edited', async ({
    page,
    editor,
  }) => {
    insertAtPoint(editor, { text: 'Nodule.', isAiSuggested: true });
    await editor.exchangeMessages();
    const moveToEndOfSuggestion = () =>
      page.locator('p', { hasText: 'Nodule' }).click();
    await moveToEndOfSuggestion();
    await page.keyboard.type('\nMine.');
    await moveToEndOfSuggestion();
    editor.toggleFormat('bulletList');
    expect((await editor.exchangeMessages()).html).toContain(
      '<p>Clear.</p><ul><li><mark data-ai-suggested="">Nodule.</mark></li></ul><p>Mine.</p><h2>',
    );
    await page.getByRole('listitem').click();
    await page.keyboard.press('Backspace');
    expect((await editor.exchangeMessages()).html).toContain('<li>Nodule</li>');
  });
});
