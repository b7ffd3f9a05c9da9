import {
  AI_SUGGESTED_ATTRIBUTE,
  MARK_TAGS,
} from '@sagitta/core/reports/document/blocks.ts';
import {
  combineTransactionSteps,
  getMarkRange,
  Mark,
  type Range,
} from '@tiptap/core';
import { isHistoryTransaction } from '@tiptap/pm/history';
import type { MarkType, Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { ReplaceStep } from '@tiptap/pm/transform';

/** Returns the marked spans of `doc` that `step` deletes from or types inside. */
function findEditedSpans(
  doc: Node,
  { from, to, slice }: ReplaceStep,
  type: MarkType,
): Range[] {
  if (from === to && !slice.content.textBetween(0, slice.content.size))
    return [];
  // A span wholly between the two ends is deleted with its mark.
  return [from, to]
    .flatMap((position) => getMarkRange(doc.resolve(position), type) ?? [])
    .filter((span) => from < span.to && to > span.from)
    .filter((span) => from > span.from || to < span.to);
}

/** Labels a span until its words are edited. Formatting or moving it keeps the label. */
export const AiSuggested = Mark.create({
  name: 'aiSuggested',
  // Above the other marks, so that its element is the outermost.
  priority: 1000,
  inclusive: false,
  keepOnSplit: false,
  parseHTML: () => [{ tag: `[${AI_SUGGESTED_ATTRIBUTE}]` }],
  renderHTML: () => [
    MARK_TAGS.aiSuggested,
    { [AI_SUGGESTED_ATTRIBUTE]: '' },
    0,
  ],
  addProseMirrorPlugins() {
    const { type } = this;
    return [
      new Plugin({
        appendTransaction(transactions, oldState, { tr }) {
          if (transactions.some(isHistoryTransaction)) return null;
          const { steps, docs, mapping } = combineTransactionSteps(
            oldState.doc,
            [...transactions],
          );
          steps.forEach((step, index) => {
            const doc = docs[index];
            if (!doc || !(step instanceof ReplaceStep)) return;
            const laterMapping = mapping.slice(index);
            for (const { from, to } of findEditedSpans(doc, step, type)) {
              tr.removeMark(
                laterMapping.map(from, -1),
                laterMapping.map(to, 1),
                type,
              );
            }
          });
          return tr.docChanged ? tr.removeStoredMark(type) : null;
        },
      }),
    ];
  },
});
