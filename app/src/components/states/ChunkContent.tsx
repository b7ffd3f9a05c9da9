import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { retryChunk, useChunk, type Chunk } from '../../services/chunks.ts';
import { saveOpenWork } from '../../store/sessionStore.ts';
import { EmptyState } from './EmptyState.tsx';

interface ChunkContentProps<Exports> {
  chunk: Chunk<Exports>;
  skeleton: ReactNode;
  children: (exports: Exports) => ReactNode;
}

/** Shows a chunk's skeleton, its failure, or the components that it holds. */
export function ChunkContent<Exports>({
  chunk,
  skeleton,
  children,
}: ChunkContentProps<Exports>): ReactNode {
  const state = useChunk(chunk);
  if (state.exports) return children(state.exports);
  return state.hasFailed ? <ChunkFailure chunk={chunk} /> : skeleton;
}

/** After an upgrade the server no longer has the chunk, and only a reload helps. */
export function ChunkFailure({ chunk }: { chunk: Chunk<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      message={t('common.chunkFailed')}
      action={{
        variant: 'secondary',
        icon: RefreshCw,
        label: t('common.retry'),
        onPress: () => retryChunk(chunk),
      }}
      secondaryAction={{
        label: t('common.reload'),
        onPress: () => void saveOpenWork().then(() => reloadAppAsync()),
      }}
    />
  );
}
