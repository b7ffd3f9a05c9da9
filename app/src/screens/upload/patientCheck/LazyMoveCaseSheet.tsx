import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog.tsx';
import { ChunkFailure } from '../../../components/states/ChunkContent.tsx';
import { FormSkeleton } from '../../../components/states/Skeleton.tsx';
import { useChunk } from '../../../services/chunks.ts';
import { secondaryChunk } from '../../secondaryChunk.ts';
import type { MoveCaseSheet } from './MoveCaseSheet.tsx';

/** Keeps the patient form and its phone metadata out of the case screen's code. */
export function LazyMoveCaseSheet(
  props: ComponentProps<typeof MoveCaseSheet>,
): ReactNode {
  const { t } = useTranslation();
  const state = useChunk(secondaryChunk);
  if (state.exports) return <state.exports.MoveCaseSheet {...props} />;
  return (
    <Dialog
      title={t(state.hasFailed ? 'common.notLoaded' : 'common.loading')}
      onDismiss={props.onDismiss}>
      {state.hasFailed ? (
        <ChunkFailure chunk={secondaryChunk} />
      ) : (
        <FormSkeleton fieldCount={1} />
      )}
    </Dialog>
  );
}
