import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout.tsx';
import { FLOATING_BUTTON_INSET } from '../../../components/screen/FloatingButton.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { useScreenGutter } from '../../../components/screen/useScreenGutter.ts';
import { SectionTitle } from '../../../components/Section.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import { spacing } from '../../../constants/tokens.ts';
import type { ScreenProps } from '../../../navigation/types.ts';
import { isUploadUnfinished, useUploads } from '../../../store/uploadStore.ts';
import type { FileState } from '../../../upload/queue/types.ts';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import { useIsDesktop } from '../../../utils/useLayout.ts';
import { FileRow } from './FileRow.tsx';
import { UploadCard } from './UploadCard.tsx';
import { FILE_STATUS_TONES } from './uploadLabels.ts';

function orderFiles(files: FileState[]): FileState[] {
  return Object.keys(FILE_STATUS_TONES).flatMap((status) =>
    files.filter((file) => file.status === status),
  );
}

export function UploadQueueScreen({
  navigation,
  route,
}: ScreenProps<'UploadQueue'>): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const gutter = useScreenGutter();
  const uploads = [...useUploads()].reverse();
  const listedUpload =
    uploads.find(
      ({ caseSummary }) => caseSummary.id === route.params?.caseId,
    ) ??
    uploads.find(isUploadUnfinished) ??
    uploads[0];
  const header = { title: t('upload.queueTitle'), icon: CloudUpload };
  const uploadAction = {
    label: t('upload.title'),
    icon: Upload,
    onPress: () => navigation.replace('Upload'),
  };

  if (!listedUpload) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={CloudUpload}
          message={t('upload.emptyQueue')}
          action={uploadAction}
        />
      </Screen>
    );
  }

  const cards = uploads.map((upload) => (
    <UploadCard
      key={upload.caseSummary.id}
      upload={upload}
      onShowFiles={
        upload === listedUpload
          ? undefined
          : () => navigation.setParams({ caseId: upload.caseSummary.id })
      }
    />
  ));
  const listTitle = joinLabels(
    t('upload.files'),
    uploads.length > 1 && formatStudyName(listedUpload.caseSummary),
  );
  return (
    <Screen {...header} scrolls={false} primaryAction={uploadAction}>
      <Row grows align="stretch" style={styles.columns}>
        {isDesktop && (
          <ScrollView
            style={styles.column}
            contentContainerStyle={[styles.cards, { paddingLeft: gutter }]}>
            {cards}
          </ScrollView>
        )}
        <FlatList
          role="group"
          aria-label={listTitle}
          data={orderFiles(listedUpload.files)}
          // By position: files move as they are sent, and updating a row costs less than mounting one.
          keyExtractor={(_file, index) => `${index}`}
          renderItem={({ item }) => (
            <FileRow caseId={listedUpload.caseSummary.id} file={item} />
          )}
          ListHeaderComponent={
            <Column gap="lg" style={styles.listHeader}>
              {!isDesktop && cards}
              <SectionTitle title={listTitle} />
            </Column>
          }
          initialNumToRender={12}
          windowSize={3}
          style={styles.column}
          contentContainerStyle={[styles.list, { paddingHorizontal: gutter }]}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 0 },
  column: { flex: 1 },
  cards: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  listHeader: { marginBottom: spacing.sm },
  list: { paddingTop: spacing.xs, paddingBottom: FLOATING_BUTTON_INSET },
});
