import { expect, test } from '@playwright/test';
import { findContrastViolations, findMarkupViolations } from './axeChecks.ts';
import {
  findCompressedContent,
  findMissingTranslations,
  findOverflow,
  recordConsoleProblems,
} from './checks.ts';

test.describe('the screen checks', { tag: '@desktop' }, () => {
  test('report an unnamed button', async ({ page }) => {
    await page.setContent('<button></button>');
    expect((await findMarkupViolations(page)).join()).toContain(
      'button-name (critical)',
    );
  });

  test('report low contrast, also after only a background has changed', async ({
    page,
  }) => {
    const checkedKeys = new Set<string>();
    await page.setContent('<div><p style="color: #555">Caption</p></div>');
    expect(await findContrastViolations(page, checkedKeys)).toEqual([]);
    await page.addStyleTag({ content: 'div { background: #222 }' });
    expect(await findContrastViolations(page, checkedKeys)).toEqual([
      expect.stringContaining('color-contrast (serious)'),
    ]);
  });

  test('report console errors and warnings', async ({ page }) => {
    const takeConsoleProblems = recordConsoleProblems(page);
    await page.evaluate(() => {
      for (const type of ['info', 'warn', 'error']) console[type](type);
    });
    expect(takeConsoleProblems()).toEqual([
      expect.stringContaining('console: warn'),
      expect.stringContaining('console: error'),
    ]);
  });

  test('report overflow unless it scrolls', async ({ page }) => {
    await page.setContent(`
      <style>div { width: 100px; height: 40px; overflow: hidden } p { margin: 0 }</style>
      <div><p style="width: 130px">Wide</p></div>
      <div><p style="height: 60px">Tall</p></div>
      <div style="overflow: auto"><p style="width: 130px">Scrolls</p></div>`);
    expect(await findOverflow(page)).toEqual([
      'horizontal overflow of 30 px: Wide',
      'vertical overflow of 20 px: Tall',
    ]);
  });

  test('report text and scroll areas too small to read', async ({ page }) => {
    await page.setContent(`
      <p style="width: 30px; overflow-wrap: anywhere">Lindqvist</p>
      <p style="width: 30px">12</p>
      <div style="height: 40px; overflow: auto"><p style="height: 400px">Rows</p></div>`);
    expect(await findCompressedContent(page)).toEqual([
      'text only 30 px wide: Lindqvist',
      'scroll area only 40 px high: Rows',
    ]);
  });

  test('report keys, placeholders and English in Polish', async ({ page }) => {
    await page.setContent(`
      <p>worklist.unknownKey</p><p>Obraz {{number}}</p><p>Zapisz</p>
      <button aria-label="Sign out"></button>`);
    expect(await findMissingTranslations(page, 'pl')).toEqual([
      'missing translation: worklist.unknownKey',
      'missing translation: Obraz {{number}}',
      'missing translation: Sign out',
    ]);
  });
});
