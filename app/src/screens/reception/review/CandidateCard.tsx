import type { StudyReview } from '@sagitta/core/reception/schemas.ts';
import i18next from 'i18next';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriorityChip } from '../../../components/cases/CaseChips.tsx';
import { Chip, ChipRow } from '../../../components/Chip.tsx';
import { Column } from '../../../components/Layout.tsx';
import { formatPatientCaption } from '../../../components/patients/patientLabels.ts';
import { SelectionCard } from '../../../components/SelectionCard.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { radii, spacing } from '../../../constants/tokens.ts';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import { formatDate } from '../../../utils/dateFormats.ts';
import { useIsDesktop } from '../../../utils/useLayout.ts';
import {
  formatFileDemographics,
  formatRecordDemographics,
} from '../../upload/patientCheck/demographicLabels.ts';
import { getCandidateKind, type Candidate } from './useCandidates.ts';

interface Difference {
  label: string;
  recordValue: string;
  fileValue: string;
}

function listDifferences(
  review: StudyReview,
  { patient, mismatchedFields, order }: Candidate,
): Difference[] {
  const recordValues = formatRecordDemographics(patient);
  const fileValues = formatFileDemographics(review.filePatient);
  const orderDifferences = (['accessionNumber', 'modality'] as const)
    .map((field) => ({
      label: i18next.t(`caseFields.${field}`),
      recordValue: order?.[field] ?? '',
      fileValue: review[field],
    }))
    .filter(
      ({ recordValue, fileValue }) =>
        recordValue &&
        fileValue &&
        recordValue.toLowerCase() !== fileValue.toLowerCase(),
    );
  return [
    ...mismatchedFields.map((field) => ({
      label: i18next.t(`patientFields.${field}`),
      recordValue: recordValues[field],
      fileValue: fileValues[field],
    })),
    ...orderDifferences,
  ];
}

interface CandidateCardProps {
  review: StudyReview;
  candidate: Candidate;
  isSelected: boolean;
  onPress: () => void;
}

export function CandidateCard({
  review,
  candidate,
  ...props
}: CandidateCardProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const { patient, order } = candidate;
  const { name, sex } = formatRecordDemographics(patient);
  const icon = order ? ClipboardList : UserRound;
  return (
    <SelectionCard
      showsFullText
      icon={isDesktop ? icon : undefined}
      title={name}
      caption={joinLabels(formatPatientCaption(patient), sex)}
      {...props}>
      {order && (
        <Text variant="caption" color="secondary">
          {joinLabels(
            formatStudyName(order),
            order.accessionNumber,
            formatDate(order.createdAt, order.locationTimezone),
          )}
        </Text>
      )}
      <ChipRow>
        <Chip
          tone={order ? 'accent' : 'neutral'}
          label={t(`studyReview.${getCandidateKind(candidate)}`)}
        />
        {order && order.priority !== 'routine' && (
          <PriorityChip priority={order.priority} />
        )}
      </ChipRow>
      {listDifferences(review, candidate).map(
        ({ label, recordValue, fileValue }) => (
          <Column
            key={label}
            style={[
              styles.difference,
              { backgroundColor: theme.tints.warning },
            ]}>
            <Text variant="small" color="warning">
              {joinLabels(label, t('upload.mismatch.different'))}
            </Text>
            <Text variant="caption">
              {t('studyReview.difference', { recordValue, fileValue })}
            </Text>
          </Column>
        ),
      )}
    </SelectionCard>
  );
}

const styles = StyleSheet.create({
  difference: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.sm,
  },
});
