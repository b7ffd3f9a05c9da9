import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import type {
  ReviewResolution,
  StudyReview,
} from '@sagitta/core/reception/schemas.ts';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import { ColumnPair } from '../../../components/ColumnPair.tsx';
import { Column } from '../../../components/Layout.tsx';
import { PatientOptions } from '../../../components/patients/PatientOptions.tsx';
import { FooterButton } from '../../../components/screen/FooterButton.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import type { ScreenHeaderProps } from '../../../components/screen/ScreenHeader.tsx';
import { Section } from '../../../components/Section.tsx';
import {
  SettingsGroup,
  SettingsRow,
} from '../../../components/SettingsGroup.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { Text } from '../../../components/Text.tsx';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { showErrorToast } from '../../../utils/toasts.ts';
import { CandidateCard } from './CandidateCard.tsx';
import { MatchDialog } from './MatchDialog.tsx';
import { NewPatientDialog } from './NewPatientDialog.tsx';
import { ReceivedStudyCard } from './ReceivedStudyCard.tsx';
import { buildResolution, useCandidates } from './useCandidates.ts';

interface WaitingReviewProps extends ScreenHeaderProps {
  review: StudyReview;
  isResolving: boolean;
  onResolve: (resolution: ReviewResolution) => Promise<void>;
}

export function WaitingReview({
  review,
  isResolving,
  onResolve,
  ...header
}: WaitingReviewProps): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const [foundPatient, setFoundPatient] = useState<PatientSummary>();
  const [overlay, setOverlay] = useState<'match' | 'search' | 'newPatient'>();
  const { candidates, pendingQuery } = useCandidates(review, foundPatient);
  const selected = candidates.find(({ id }) => id === selectedId);
  const closeOverlay = (): void => setOverlay(undefined);

  function addFoundPatient(patient: PatientSummary): void {
    setFoundPatient(patient);
    setSelectedId(undefined);
    closeOverlay();
  }

  async function discardStudy(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('studyReview.discardTitle'),
      message: t('studyReview.discardMessage'),
      confirmLabel: t('studyReview.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onResolve({ resolution: 'discard' });
  }

  return (
    <Screen
      {...header}
      footer={
        <FooterButton
          label={t('common.continue')}
          disabled={!selected}

          onPress={() => setOverlay('match')}
        />
      }>
      <Callout
        tone="warning"
        title={t(`studyReview.reasons.${review.reason}`)}
        message={t(`studyReview.advice.${review.reason}`)}
      />
      <ColumnPair>
        <ReceivedStudyCard review={review} />
        <Column gap="lg">
          <Section title={t('studyReview.candidates')}>
            {candidates.length === 0 && !foundPatient && (
              <Text color="secondary">{t('studyReview.noCandidates')}</Text>
            )}
            <Column
              gap="sm"
              role="radiogroup"
              aria-label={t('studyReview.candidates')}>
              {candidates.map((candidate) => (
                <CandidateCard
                  key={candidate.id}
                  review={review}
                  candidate={candidate}
                  isSelected={candidate === selected}
                  onPress={() => {
                    setSelectedId(candidate.id);
                    closeOverlay();
                  }}
                />
              ))}
            </Column>
            {pendingQuery && (
              <QueryContent
                query={pendingQuery}
                skeleton={<CardSkeletons count={1} minHeight={96} />}>
                {() => null}
              </QueryContent>
            )}
          </Section>
          <SettingsGroup>
            <SettingsRow
              icon={Search}
              label={t('studyReview.findPatient')}
              onPress={() => setOverlay('search')}
            />
            <SettingsRow
              icon={UserPlus}
              label={t('studyReview.newPatient')}
              onPress={() => setOverlay('newPatient')}
            />
            <SettingsRow
              isDestructive
              icon={Trash}
              label={t('studyReview.discard')}
              onPress={() => void discardStudy().catch(showErrorToast)}
            />
          </SettingsGroup>
        </Column>
      </ColumnPair>
      {overlay === 'match' && selected && (
        <MatchDialog
          filePatient={review.filePatient}
          candidate={selected}
          isBusy={isResolving}
          onConfirm={() =>
            void onResolve(buildResolution(selected)).catch(showErrorToast)
          }
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'search' && (
        <Sheet title={t('studyReview.findPatient')} onDismiss={closeOverlay}>
          <PatientOptions
            locationId={review.locationId}
            onChange={addFoundPatient}
          />
        </Sheet>
      )}
      {overlay === 'newPatient' && (
        <NewPatientDialog
          review={review}
          onResolve={onResolve}
          onDuplicatePress={addFoundPatient}
          onDismiss={closeOverlay}
        />
      )}
    </Screen>
  );
}
