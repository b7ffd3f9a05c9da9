import type { StudyReviewSummary } from '@sagitta/core/reception/schemas.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriorityChip } from '../../../components/cases/CaseChips.tsx';
import { ChipRow } from '../../../components/Chip.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { CaptionedCell } from '../../../components/lists/CaptionedCell.tsx';
import { PagedList } from '../../../components/lists/PagedList.tsx';
import type { TableColumn } from '../../../components/lists/Table.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import { Text } from '../../../components/Text.tsx';
import { spacing } from '../../../constants/tokens.ts';
import type { ScreenProps } from '../../../navigation/types.ts';
import { useStudyReviewsQuery } from '../../../services/receptionService.ts';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import {
  formatFilePatientCaption,
  formatFilePatientName,
} from './reviewLabels.ts';
import { WaitingTimeChip } from './WaitingTimeChip.tsx';

function useReviewColumns(): TableColumn<StudyReviewSummary>[] {
  const { t } = useTranslation();
  return [
    {
      title: t('caseFields.priority'),
      width: 80,
      renderCell: ({ priority }) => <PriorityChip priority={priority} />,
    },
    {
      title: t('studyReview.filePatient'),
      flex: 1.4,
      renderCell: ({ filePatient }) => (
        <CaptionedCell
          isPrimary
          title={formatFilePatientName(filePatient)}
          caption={formatFilePatientCaption(filePatient)}
        />
      ),
    },
    {
      title: t('caseFields.study'),
      renderCell: (review) => (
        <CaptionedCell
          title={formatStudyName(review)}
          caption={review.locationName}
        />
      ),
    },
    {
      title: t('studyReview.reason'),
      flex: 1.3,
      renderCell: ({ reason }) => (
        <Text variant="cell" color="warning">
          {t(`studyReview.reasons.${reason}`)}
        </Text>
      ),
    },
    {
      title: t('caseFields.status'),
      width: 150,
      renderCell: ({ createdAt }) => <WaitingTimeChip createdAt={createdAt} />,
    },
  ];
}

export function StudyReviewsScreen({
  navigation,
}: ScreenProps<'StudyReviews'>): ReactNode {
  const { t } = useTranslation();
  const reviewsQuery = useStudyReviewsQuery();
  const columns = useReviewColumns();
  const openReview = ({ id }: StudyReviewSummary): void =>
    navigation.navigate('StudyReview', { studyReviewId: id });
  return (
    <Screen
      title={t('studyReview.title')}
      subtitle={t('studyReview.subtitle')}
      icon={UserSearch}
      scrolls={false}>
      <PagedList
        label={t('studyReview.title')}
        query={reviewsQuery}
        table={{ columns, onRowPress: openReview }}
        emptyState={
          <EmptyState icon={CircleCheck} message={t('studyReview.empty')} />
        }
        renderRow={(review) => (
          <ListRow
            showsFullText
            title={formatFilePatientName(review.filePatient)}
            caption={formatFilePatientCaption(review.filePatient)}
            onPress={() => openReview(review)}>
            <Text variant="caption" color="secondary">
              {joinLabels(formatStudyName(review), review.locationName)}
            </Text>
            <Text variant="label" color="warning" style={styles.spaced}>
              {t(`studyReview.reasons.${review.reason}`)}
            </Text>
            <ChipRow>
              <PriorityChip priority={review.priority} />
              <WaitingTimeChip createdAt={review.createdAt} />
            </ChipRow>
          </ListRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.xs },
});
