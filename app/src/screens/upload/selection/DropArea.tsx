import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { IconTile } from '../../../components/IconTile.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { radii, spacing } from '../../../constants/tokens.ts';
import { canPickDirectory, pickFiles } from '../../../upload/files/pickFiles';
import { useFileDrop } from '../../../upload/files/useFileDrop';
import type { FileSelection } from '../../../upload/selection/useFileSelection.ts';

interface DropAreaProps {
  selection: FileSelection;
  isDisabled: boolean;
}

/** Large while nothing is selected, and a strip of buttons afterwards. */
export function DropArea({ selection, isDisabled }: DropAreaProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { studies, excludedFiles, scanProgress, addFiles, clearSelection } =
    selection;
  const isDragging = useFileDrop((files) => isDisabled || addFiles(files));
  const isEmpty = studies.length === 0;
  const hasMouse = canPickDirectory();

  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={[
        styles.area,
        isEmpty && styles.emptyArea,
        isDragging
          ? {
              borderColor: theme.fills.accent,
              backgroundColor: theme.tints.accent,
            }
          : { borderColor: theme.borderStrong, backgroundColor: theme.card },
      ]}>
      {isEmpty && <IconTile icon={CloudUpload} size={64} />}
      {scanProgress ? (
        <Column gap="sm" align="center" style={styles.text}>
          <Text variant="bodyStrong">
            {t('upload.scanProgress', { ...scanProgress })}
          </Text>
          <ProgressBar
            label={t('upload.scanning')}
            fraction={scanProgress.scannedCount / scanProgress.fileCount}
          />
          <Button
            isCompact
            variant="text"
            label={t('common.cancel')}
            onPress={selection.cancelScan}
          />
        </Column>
      ) : (
        <>
          {isEmpty && (
            <Column gap="xs" style={styles.text}>
              <Text variant="heading" align="center">
                {t(hasMouse ? 'upload.dropTitle' : 'upload.pickTitle')}
              </Text>
              <Text color="secondary" align="center">
                {t('upload.pickHint')}
              </Text>
            </Column>
          )}
          <Row wraps justify="center" gap={isEmpty ? 'sm' : undefined}>
            <Button
              isCompact
              variant={isEmpty ? 'primary' : 'text'}
              icon={FilePlus}
              label={t(isEmpty ? 'upload.chooseFiles' : 'upload.addFiles')}
              disabled={isDisabled}
              onPress={() => addFiles(pickFiles({ mode: 'files' }))}
            />
            {hasMouse && (
              <Button
                isCompact
                variant={isEmpty ? 'secondary' : 'text'}
                icon={FolderOpen}
                label={t(
                  isEmpty ? 'upload.chooseDirectory' : 'upload.addDirectory',
                )}
                disabled={isDisabled}
                onPress={() => addFiles(pickFiles({ mode: 'directory' }))}
              />
            )}
            {studies.length + excludedFiles.length > 0 && (
              <Button
                isCompact
                variant="text"
                label={t('common.clear')}
                disabled={isDisabled}
                onPress={clearSelection}
              />
            )}
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  area: {
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  emptyArea: { minHeight: 320, paddingVertical: spacing.xl },
  text: {
    width: '100%',
    maxWidth: 460,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
