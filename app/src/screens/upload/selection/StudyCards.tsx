import { formatPersonName } from '@sagitta/core/dicom/personNames.ts';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Column } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Section } from '../../../components/Section.tsx';
import { SelectionCard } from '../../../components/SelectionCard.tsx';
import { Text } from '../../../components/Text.tsx';
import type { SelectedStudy } from '../../../upload/selection/groupStudies.ts';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../../utils/dateFormats.ts';
import { formatByteCount } from '../../../utils/formatByteCount.ts';

const PAGE_SIZE = 20;

interface StudyCardsProps {
  studies: SelectedStudy[];
  selectedKey: string | undefined;
  /** Why a study can't be uploaded, in the user's words. */
  getIneligibilityReason: (study: SelectedStudy) => string | undefined;
  onSelect: (key: string) => void;
}

export function StudyCards({
  studies,
  selectedKey,
  getIneligibilityReason,
  onSelect,
}: StudyCardsProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (studies.length === 0) return null;
  const title = t('upload.studiesFound', { count: studies.length });

  function renderStudy(study: SelectedStudy): ReactNode {
    const { key, patient, studyDate } = study;
    const ineligibilityReason = getIneligibilityReason(study);
    const props = {
      icon: Layers,
      title: joinLabels(
        formatStudyName(study.order).trim(),
        studyDate && formatCalendarDate(studyDate),
      ),
      caption: joinLabels(
        formatPersonName(patient.name) || t('upload.unnamedPatient'),
        patient.birthDate && formatCalendarDate(patient.birthDate),
        patient.externalId,
      ),
    };
    const size = (
      <Text variant="caption" color="secondary">
        {joinLabels(
          t('upload.seriesCount', { count: study.seriesCount }),
          t('upload.fileCount', { count: study.files.length }),
          formatByteCount(study.byteCount),
        )}
      </Text>
    );
    return ineligibilityReason ? (
      <ListRow key={key} iconTone="error" {...props}>
        {size}
        <Text role="alert" variant="caption" color="error">
          {ineligibilityReason}
        </Text>
      </ListRow>
    ) : (
      <SelectionCard
        key={key}
        isSelected={key === selectedKey}
        onPress={() => onSelect(key)}
        {...props}>
        {size}
      </SelectionCard>
    );
  }

  return (
    <Section title={title}>
      {studies.length > 1 && (
        <Text color="secondary">{t('upload.chooseStudy')}</Text>
      )}
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {studies.slice(0, visibleCount).map(renderStudy)}
      </Column>
      {studies.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label={t('upload.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
