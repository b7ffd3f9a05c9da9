import { AI_SUGGESTED_ATTRIBUTE } from '@sagitta/core/reports/document/blocks.ts';
import type { EditorText } from '@sagitta/core/reports/document/textPositions.ts';
import type { TextFormat } from '../types.ts';

export type PageMessage =
  | {
      type: 'reportState';
      /** `html` is set if the text has changed since the last message. */
      data: EditorText & { formats: TextFormat[]; html?: string };
    }
  | { type: 'reportFlush'; data?: undefined }
  | { type: 'reportWordEnd'; data: string }
  | { type: 'reportTab'; data: 'next' | 'previous' };

export type PageCommandName =
  | 'loadHtml'
  | 'selectRange'
  | 'replaceRange'
  | 'insertBlocks'
  | 'toggleFormat'
  | 'flushCommands';

/** Parameters travel as JSON, so text never becomes code. */
export function buildPageCommand(
  name: PageCommandName,
  ...parameters: unknown[]
): string {
  return `window.reportEditor.${name}(...${JSON.stringify(parameters)})`;
}

/**
 * Runs in pell's WebView and gives it the positions and commands of
 * RichTextHandle. It is a string because Hermes keeps no function source.
 */
export const PAGE_SCRIPT = String.raw`
const content = document.querySelector('[contenteditable]');
const AI_ATTRIBUTE = '${AI_SUGGESTED_ATTRIBUTE}';
const STATE_DELAY_MS = 50;
const FORMAT_COMMANDS = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  bulletList: 'insertUnorderedList',
  orderedList: 'insertOrderedList',
};
const aiTexts = new Set();
// A live range, so it follows edits and outlasts a blur.
let lastRange = null;
let hasChanged = false;
let stateTimer = null;

function sendMessage(type, data) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, data }));
}

// A block is a run of text nodes and line breaks between block boundaries.
function listBlocks() {
  const blocks = [];
  let block = null;
  function visitNode(node) {
    if (node.nodeName === '#text' || node.nodeName === 'BR') {
      const text = node.nodeName === 'BR' ? '\n' : node.data;
      if (!text) return;
      if (!block) {
        block = { nodes: [], text: '', isHeading: !!node.parentElement.closest('h2') };
        blocks.push(block);
      }
      block.nodes.push({ node, start: block.text.length, length: text.length });
      block.text += text.replace(/\u00a0/g, ' ');
      return;
    }
    const isBoundary = /^(P|DIV|H2|LI|UL|OL)$/.test(node.nodeName);
    if (isBoundary) block = null;
    node.childNodes.forEach(visitNode);
    if (isBoundary) block = null;
  }
  visitNode(content);
  // A block's last <br> only gives its last line a height.
  for (const item of blocks) item.text = item.text.replace(/\n$/, '');
  return blocks;
}

function findPosition(blocks, container, offset) {
  const point = document.createRange();
  point.setStart(container, offset);
  let position = { blockIndex: 0, offset: 0 };
  for (const [blockIndex, { nodes, text }] of blocks.entries()) {
    for (const { node, start, length } of nodes) {
      if (node === container) return { blockIndex, offset: start + offset };
      if (point.comparePoint(node, 0) >= 0) {
        return container.contains(node) ? { blockIndex, offset: start } : position;
      }
      position = { blockIndex, offset: Math.min(start + length, text.length) };
    }
  }
  return position;
}

function createRange({ blockIndex, start, end }) {
  if (listBlocks().length === 0) content.innerHTML = '<p><br></p>';
  const blocks = listBlocks();
  const { nodes, text } = blocks[Math.min(blockIndex, blocks.length - 1)];
  function findPoint(givenOffset) {
    const offset = Math.min(givenOffset, text.length);
    const { node, start: nodeStart } = nodes.find(
      (item) => offset <= item.start + (item.node.nodeName === 'BR' ? 0 : item.length),
    );
    return node.nodeName === 'BR'
      ? [node.parentNode, [...node.parentNode.childNodes].indexOf(node)]
      : [node, offset - nodeStart];
  }
  const range = document.createRange();
  range.setStart(...findPoint(start));
  range.setEnd(...findPoint(end));
  return range;
}

function saveSelection() {
  const selection = getSelection();
  if (document.activeElement === content && content.contains(selection.anchorNode)) {
    lastRange = selection.getRangeAt(0).cloneRange();
  }
}

function setSelection(range) {
  lastRange = range.cloneRange();
  if (document.activeElement !== content) return;
  getSelection().removeAllRanges();
  getSelection().addRange(range);
}

function sendState() {
  clearTimeout(stateTimer);
  stateTimer = null;
  saveSelection();
  const blocks = listBlocks();
  let selection = null;
  if (lastRange) {
    const from = findPosition(blocks, lastRange.startContainer, lastRange.startOffset);
    const to = findPosition(blocks, lastRange.endContainer, lastRange.endOffset);
    const start = from.blockIndex === to.blockIndex ? from.offset : to.offset;
    selection = { blockIndex: to.blockIndex, start, end: to.offset };
  }
  const cursorBlock = selection && blocks[selection.blockIndex];
  sendMessage('reportState', {
    blocks: blocks.map(({ text, isHeading }) => ({ text, isHeading })),
    selection,
    formats: cursorBlock?.isHeading
      ? ['heading']
      : Object.keys(FORMAT_COMMANDS).filter((format) =>
          document.queryCommandState(FORMAT_COMMANDS[format])),
    html: hasChanged ? content.innerHTML : undefined,
  });
  hasChanged = false;
  return cursorBlock ? cursorBlock.text.slice(0, selection.end) : '';
}

function scheduleState() {
  stateTimer ??= setTimeout(sendState, STATE_DELAY_MS);
}

function listAiMarks(root) {
  return [...root.querySelectorAll('[' + AI_ATTRIBUTE + ']')].map((element) => ({
    element,
    text: element.textContent.replace(/\s+/g, ' '),
  }));
}

// A mark keeps its label for as long as a suggested text is intact within it.
function handleChange() {
  for (const { element, text } of listAiMarks(content)) {
    if (![...aiTexts].some((aiText) => text.includes(aiText))) {
      element.removeAttribute(AI_ATTRIBUTE);
    }
  }
  hasChanged = true;
  scheduleState();
}

function parseBlocks(sanitizedHtml) {
  const template = document.createElement('template');
  template.innerHTML = sanitizedHtml;
  for (const element of template.content.querySelectorAll(':is(p, li, h2):empty')) {
    element.append(document.createElement('br'));
  }
  for (const { text } of listAiMarks(template.content)) {
    if (text.trim()) aiTexts.add(text);
  }
  return template.content;
}

window.reportEditor = {
  loadHtml(sanitizedHtml, label) {
    content.replaceChildren(parseBlocks(sanitizedHtml));
    content.setAttribute('role', 'textbox');
    content.setAttribute('aria-multiline', 'true');
    content.setAttribute('aria-label', label);
    sendState();
  },
  selectRange(textRange) {
    const range = createRange(textRange);
    content.focus({ preventScroll: true });
    setSelection(range);
    const node = range.endContainer;
    (node instanceof Element ? node : node.parentElement).scrollIntoView({ block: 'nearest' });
    sendState();
  },
  replaceRange(textRange, text) {
    saveSelection();
    const range = createRange(textRange);
    const cursor = lastRange && findPosition(listBlocks(), lastRange.endContainer, lastRange.endOffset);
    const fragment = document.createDocumentFragment();
    text.split('\n').forEach((line, index) => {
      if (index > 0) fragment.append(document.createElement('br'));
      fragment.append(line);
    });
    range.deleteContents();
    range.insertNode(fragment);
    if (cursor?.blockIndex === textRange.blockIndex && cursor.offset === textRange.end) {
      range.collapse(false);
      setSelection(range);
    }
    handleChange();
    sendState();
  },
  insertBlocks(blockIndex, sanitizedHtml) {
    let node = createRange({ blockIndex, start: Infinity, end: Infinity }).endContainer;
    if (node === content) node = content.lastChild;
    while (node.parentNode !== content) node = node.parentNode;
    node.after(parseBlocks(sanitizedHtml));
    if (document.activeElement !== content) node.nextSibling.scrollIntoView({ block: 'nearest' });
    if (/^(P|DIV)$/.test(node.nodeName) && !node.textContent) node.remove();
    handleChange();
    sendState();
  },
  toggleFormat(format) {
    saveSelection();
    const range = lastRange;
    if (document.activeElement !== content) {
      content.focus({ preventScroll: true });
      if (range) setSelection(range);
    }
    if (format === 'heading') {
      const isHeading = document.queryCommandValue('formatBlock') === 'h2';
      document.execCommand('formatBlock', false, isHeading ? '<p>' : '<h2>');
    } else {
      document.execCommand(FORMAT_COMMANDS[format]);
    }
    sendState();
  },
  flushCommands() {
    sendMessage('reportFlush');
  },
};

content.addEventListener('input', (event) => {
  handleChange();
  if (!/^\s$/.test(event.data ?? '')) return;
  const word = /(\S+) $/.exec(sendState().slice(-64))?.[1];
  if (word) sendMessage('reportWordEnd', word);
});
content.addEventListener('keydown', (event) => {
  if (event.key !== 'Tab') return;
  event.preventDefault();
  sendState();
  sendMessage('reportTab', event.shiftKey ? 'previous' : 'next');
});
// Dropped HTML would bypass the plain-text paste.
content.addEventListener('drop', (event) => event.preventDefault());
content.addEventListener('blur', sendState);
document.addEventListener('selectionchange', () => {
  saveSelection();
  scheduleState();
});
`;
