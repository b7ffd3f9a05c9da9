import type { TextRange } from '@sagitta/core/reports/document/textPositions.ts';
import { createNodeFromContent, type Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import type { RichTextHandle } from '../types.ts';
import { AiSuggested } from './AiSuggested.ts';

interface PositionedBlock {
  node: Node;
  /** The document position of the block's first character. */
  start: number;
}

export function createTipTapHandle(editor: Editor): RichTextHandle {
  let hasCursor = false;
  editor.on('focus', () => (hasCursor = true));

  function listBlocks(): PositionedBlock[] {
    const blocks: PositionedBlock[] = [];
    editor.state.doc.descendants((node, position) => {
      if (node.isTextblock) blocks.push({ node, start: position + 1 });
      return !node.isTextblock;
    });
    return blocks;
  }

  function resolveRange({ blockIndex, start, end }: TextRange): {
    from: number;
    to: number;
  } {
    const blocks = listBlocks();
    const block = blocks[blockIndex] ?? blocks.at(-1);
    const resolveOffset = (offset: number): number =>
      block ? block.start + Math.min(offset, block.node.content.size) : 0;
    return { from: resolveOffset(start), to: resolveOffset(end) };
  }

  return {
    readText() {
      const blocks = listBlocks();
      const { from, to } = editor.state.selection;
      const blockIndex = Math.max(
        0,
        blocks.findLastIndex(({ start }) => start <= to),
      );
      const { start = 0, node } = blocks[blockIndex] ?? {};
      const end = Math.max(0, Math.min(to - start, node?.content.size ?? 0));
      return {
        blocks: blocks.map(({ node: block }) => ({
          text: block.textBetween(0, block.content.size, '', '\n'),
          isHeading: block.type.name === 'heading',
        })),
        selection: hasCursor
          ? { blockIndex, start: from < start ? end : from - start, end }
          : null,
      };
    },
    selectRange(range) {
      hasCursor = true;
      editor.commands.setTextSelection(resolveRange(range));
      // The focus command would wait a frame, and miss the next keystroke.
      editor.view.focus();
      editor.commands.scrollIntoView();
    },
    replaceRange(range, text) {
      const { schema, doc, tr } = editor.state;
      const { from, to } = resolveRange(range);
      const marks = doc
        .resolve(to)
        .marks()
        .filter((mark) => mark.type.name !== AiSuggested.name);
      const nodes = text
        .split('\n')
        .flatMap((line, index) => [
          ...(index > 0 ? [schema.node('hardBreak')] : []),
          ...(line ? [schema.text(line, marks)] : []),
        ]);
      editor.view.dispatch(closeHistory(tr).replaceWith(from, to, nodes));
    },
    insertBlocks(blockIndex, html) {
      const { schema, doc, tr } = editor.state;
      const position = doc.resolve(
        resolveRange({ blockIndex, start: 0, end: 0 }).from,
      );
      // Depth 1 is the whole list if the block is one of its items.
      const { type, childCount } = position.node(1);
      const end = position.after(1);
      const start =
        type.name === 'paragraph' && childCount === 0
          ? position.before(1)
          : end;
      editor.view.dispatch(
        closeHistory(tr).replaceWith(
          start,
          end,
          createNodeFromContent(html, schema),
        ),
      );
      const element = editor.view.nodeDOM(start);
      if (!editor.isFocused && element instanceof HTMLElement) {
        element.scrollIntoView({ block: 'nearest' });
      }
    },
    flushCommands: (onFlush) => onFlush(),
    toggleFormat(format) {
      editor.view.focus();
      if (format === 'heading') {
        editor.commands.toggleHeading({ level: 2 });
      } else if (format === 'bulletList' || format === 'orderedList') {
        editor.commands.toggleList(format, 'listItem');
      } else {
        editor.commands.toggleMark(format);
      }
    },
  };
}
