import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/Dialog.tsx';
import { ChunkFailure } from '../components/states/ChunkContent.tsx';
import { FormSkeleton } from '../components/states/Skeleton.tsx';
import { useChunk } from '../services/chunks.ts';
import { secondaryChunk } from './secondaryChunk.ts';
import type * as SecondaryExports from './secondaryScreens.ts';

interface SecondaryDialogProps {
  onDismiss: () => void;
  children: (chunkExports: typeof SecondaryExports) => ReactNode;
}

/** Loads a dialog or sheet of the secondary chunk, which keeps its code out of the first download. */
export function SecondaryDialog({
  onDismiss,
  children,
}: SecondaryDialogProps): ReactNode {
  const { t } = useTranslation();
  const state = useChunk(secondaryChunk);
  if (state.exports) return children(state.exports);
  return (
    <Dialog
      title={t(state.hasFailed ? 'common.notLoaded' : 'common.loading')}
      onDismiss={onDismiss}>
      {state.hasFailed ? (
        <ChunkFailure chunk={secondaryChunk} />
      ) : (
        <FormSkeleton fieldCount={1} />
      )}
    </Dialog>
  );
}
