import { useIsFocused } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/tokens.ts';
import { useCaseFilesQuery } from '../../../services/uploadService.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { hasLateImages } from './LateImagesNotice.tsx';
import { StudyNotices } from './StudyNotices.tsx';

/** One strip for the Viewer, which opens StudyNotices in a sheet. Nothing for a complete study. */
export function CompactStudyNotices({
  caseDetail,
}: {
  caseDetail: Case;
}): ReactNode {
  const { t } = useTranslation();
  const { data: files, error } = useCaseFilesQuery(caseDetail.id);
  const { missingFileCount = 0, withheldFileCount = 0 } = files ?? {};
  const summary = joinLabels(
    hasLateImages(caseDetail) && t('studyNotices.lateTitle'),
    caseDetail.status === 'uploading' &&
      caseDetail.hasImages &&
      t('studyNotices.unfinishedTitle'),
    missingFileCount > 0 &&
      t('studyNotices.missingCount', { count: missingFileCount }),
    withheldFileCount > 0 &&
      t('studyNotices.withheldCount', { count: withheldFileCount }),
    !files && error && t('studyNotices.unknown'),
  );
  return (
    summary !== '' && <NoticeStrip summary={summary} caseDetail={caseDetail} />
  );
}

function NoticeStrip({
  summary,
  caseDetail,
}: {
  summary: string;
  caseDetail: Case;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.strip, { backgroundColor: theme.tints.warning }]}
        hoverStyle={{ boxShadow: theme.hoverOutline }}>
        <TriangleAlert size={16} color={theme.text.warning} />
        <Text
          aria-live="polite"
          variant="label"
          color="warning"
          style={styles.summary}>
          {summary}
        </Text>
        <ChevronRight size={16} color={theme.text.warning} />
      </Touchable>
      {isOpen && isFocused && (
        <Sheet
          title={t('studyNotices.title')}
          onDismiss={() => setIsOpen(false)}>
          <StudyNotices caseDetail={caseDetail} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    outlineOffset: -2,
  },
  summary: { flex: 1 },
});
