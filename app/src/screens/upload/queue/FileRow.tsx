import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Text } from '../../../components/Text.tsx';
import { spacing } from '../../../constants/tokens.ts';
import { uploadQueue } from '../../../store/uploadStore.ts';
import type { FileState } from '../../../upload/queue/types.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatByteCount } from '../../../utils/formatByteCount.ts';
import { confirmDroppingFiles } from './confirmDroppingFiles.ts';
import { FILE_STATUS_TONES } from './uploadLabels.ts';

export const FileRow = memo(function FileRow({
  caseId,
  file,
}: {
  caseId: string;
  file: FileState;
}): ReactNode {
  const { t } = useTranslation();
  const { id, status, reason } = file;
  const separatorIndex = file.name.lastIndexOf('/');
  const name = file.name.slice(separatorIndex + 1);
  const isFailed = status === 'failed';

  async function dropFile(): Promise<void> {
    if (await confirmDroppingFiles(1))
      uploadQueue.getUpload(caseId)?.dropFiles(id);
  }

  return (
    <View role="article" aria-label={file.name} style={styles.item}>
      <ListRow
        title={name}
        caption={joinLabels(
          formatByteCount(file.byteCount),
          separatorIndex > 0 && file.name.slice(0, separatorIndex),
        )}
        trailing={
          !isFailed && (
            <Chip
              label={t(`upload.fileStatus.${status}`)}
              tone={FILE_STATUS_TONES[status]}
            />
          )
        }
        action={
          isFailed && (
            <>
              <IconButton
                icon={RotateCw}
                label={t('upload.retryFile', { name })}
                onPress={() => uploadQueue.getUpload(caseId)?.retryFiles(id)}
              />
              <IconButton
                icon={X}
                label={t('upload.dropFile', { name })}
                onPress={() => void dropFile()}
              />
            </>
          )
        }>
        {reason && (
          <Text
            variant="caption"
            color={
              isFailed
                ? 'error'
                : status === 'skipped'
                  ? 'secondary'
                  : 'warning'
            }>
            {t(`imaging.fileReasons.${reason}`)}
          </Text>
        )}
      </ListRow>
      {status === 'sending' && (
        <View style={styles.progress}>
          <ProgressBar label={name} fraction={file.progress} height={3} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { marginBottom: spacing.sm },
  // Outside the flow, so that a row keeps its height when its status changes.
  progress: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 5,
  },
});
