import { listFields } from '@sagitta/core/reports/document/textPositions.ts';
import { Extension, getChangedRanges, type Range } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { FIELD_CLASS } from '../buildEditorCss.ts';

/** Scans only the blocks within `range`, so that a keystroke costs one block. */
function redecorateBlocks(
  decorations: DecorationSet,
  doc: Node,
  range: Range,
): DecorationSet {
  const outdated: Decoration[] = [];
  const current: Decoration[] = [];
  doc.nodesBetween(range.from, range.to, (node, position) => {
    if (!node.isTextblock) return true;
    const start = position + 1;
    outdated.push(...decorations.find(start, start + node.content.size));
    const text = node.textBetween(0, node.content.size, '', '\n');
    for (const { 0: field, index } of listFields(text)) {
      current.push(
        Decoration.inline(start + index, start + index + field.length, {
          class: FIELD_CLASS,
        }),
      );
    }
    return false;
  });
  return decorations.remove(outdated).add(doc, current);
}

export const FieldHighlight = Extension.create({
  name: 'fieldHighlight',
  addProseMirrorPlugins: () => [
    new Plugin<DecorationSet>({
      state: {
        init: (_config, { doc }) =>
          redecorateBlocks(DecorationSet.empty, doc, {
            from: 0,
            to: doc.content.size,
          }),
        apply: (transaction, decorations) =>
          getChangedRanges(transaction).reduce(
            (result, { newRange }) =>
              redecorateBlocks(result, transaction.doc, newRange),
            decorations.map(transaction.mapping, transaction.doc),
          ),
      },
      props: {
        decorations(state) {
          return this.getState(state);
        },
      },
    }),
  ],
});
