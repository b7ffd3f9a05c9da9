import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import {
  Skeleton,
  SkeletonBlock,
} from '../../../components/states/Skeleton.tsx';
import type { Bytes } from '../../../upload/files/SourceFile.ts';

export interface DocumentViewProps {
  bytes: Bytes;
  /** The accessible name. */
  label: string;
}

/** Leaves room to scroll the screen around the document. */
export function useMaxDocumentHeight(): number {
  return 0.68 * useWindowDimensions().height;
}

export function DocumentSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={360} />
    </Skeleton>
  );
}

export function UndisplayableDocument(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={FileX} message={t('documents.undisplayable')} />;
}
