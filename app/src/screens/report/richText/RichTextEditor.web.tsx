import type { ReactNode } from 'react';
import { ChunkContent } from '../../../components/states/ChunkContent.tsx';
import {
  Skeleton,
  SkeletonBlock,
} from '../../../components/states/Skeleton.tsx';
import { createChunk } from '../../../services/chunks.ts';
import { PanelScrollView } from '../PanelScrollView.tsx';
import type { RichTextEditorProps } from './types.ts';

const editorChunk = createChunk(() => import('./tiptap/TipTapEditor.tsx'), {
  isForReading: true,
});

export function RichTextEditor(props: RichTextEditorProps): ReactNode {
  return (
    <ChunkContent
      chunk={editorChunk}
      skeleton={
        <PanelScrollView>
          <Skeleton>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="85%" />
            <SkeletonBlock width="65%" />
          </Skeleton>
        </PanelScrollView>
      }>
      {({ TipTapEditor }) => <TipTapEditor {...props} />}
    </ChunkContent>
  );
}
