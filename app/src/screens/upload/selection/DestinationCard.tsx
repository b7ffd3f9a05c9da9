import { formatPatientName } from '@sagitta/core/patients/names.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../../components/cases/CaseChips.tsx';
import { Chip, ChipRow } from '../../../components/Chip.tsx';
import { formatPatientCaption } from '../../../components/patients/patientLabels.ts';
import { SelectionCard } from '../../../components/SelectionCard.tsx';
import { Text } from '../../../components/Text.tsx';
import type { Destination } from '../../../upload/selection/destinations.ts';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import { formatDate } from '../../../utils/dateFormats.ts';

const ICONS = {
  existingCase: FolderCheck,
  openOrder: ClipboardList,
  matchedPatient: UserCheck,
  otherPatient: UserSearch,
  newPatient: UserPlus,
};

interface DestinationCardProps {
  destination: Destination;
  isSelected: boolean;
  onPress?: () => void;
}

export function DestinationCard({
  destination,
  ...props
}: DestinationCardProps): ReactNode {
  const { t } = useTranslation();
  const { kind, patient, caseSummary, mismatchedFields } = destination;
  if (kind === 'newPatient' || kind === 'otherPatient') {
    return (
      <SelectionCard
        icon={ICONS[kind]}
        title={t(`upload.${kind}`)}
        caption={t(`upload.${kind}Hint`)}
        {...props}
      />
    );
  }
  const isMismatched = mismatchedFields.length > 0;
  return (
    patient && (
      <SelectionCard
        icon={ICONS[kind]}
        iconTone={isMismatched ? 'warning' : 'accent'}
        title={formatPatientName(patient)}
        caption={formatPatientCaption(patient)}
        {...props}>
        {caseSummary && (
          <Text variant="caption" color="secondary">
            {joinLabels(
              formatStudyName(caseSummary),
              formatDate(caseSummary.createdAt, caseSummary.locationTimezone),
              caseSummary.accessionNumber,
            )}
          </Text>
        )}
        <ChipRow>
          {caseSummary ? (
            <CaseStatusChip caseState={caseSummary} />
          ) : (
            <Chip label={t('upload.newCase')} tone="accent" />
          )}
          {caseSummary && caseSummary.priority !== 'routine' && (
            <PriorityChip priority={caseSummary.priority} />
          )}
          {isMismatched && (
            <Chip label={t('upload.detailsDiffer')} tone="warning" />
          )}
        </ChipRow>
      </SelectionCard>
    )
  );
}

/** What the user should know before sending files to `destination`. */
export function DestinationNotes({
  destination: { kind, mismatchedFields },
}: {
  destination: Destination;
}): ReactNode {
  const { t } = useTranslation();
  const fields = mismatchedFields
    .map((field) => t(`upload.mismatch.fields.${field}`))
    .join(', ');
  return (
    <>
      {kind === 'existingCase' && (
        <Callout
          tone="info"
          title={t('upload.existingCaseTitle')}
          message={t('upload.existingCaseMessage')}
        />
      )}
      {mismatchedFields.length > 0 && (
        <Callout
          tone="warning"
          title={t('upload.mismatch.differs', { fields })}
          message={t('upload.mismatch.preview')}
        />
      )}
    </>
  );
}
