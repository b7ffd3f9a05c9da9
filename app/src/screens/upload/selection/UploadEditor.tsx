import type { Case, CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import type { Patient } from '@sagitta/core/patients/schemas.ts';
import Upload from 'lucide-react-native/icons/upload';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  confirmDiscard,
  useUnsavedChangesGuard,
} from '../../../components/forms/useUnsavedChangesGuard.ts';
import { Column } from '../../../components/Layout.tsx';
import { FooterButton } from '../../../components/screen/FooterButton.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import type { ScreenProps } from '../../../navigation/types.ts';
import { useMember } from '../../../store/memberContext.ts';
import {
  listUnfinishedUploads,
  startUpload,
} from '../../../store/uploadStore.ts';
import {
  exceedsCaseLimits,
  type SelectedStudy,
} from '../../../upload/selection/groupStudies.ts';
import { useFileSelection } from '../../../upload/selection/useFileSelection.ts';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import { showInfoToast } from '../../../utils/toasts.ts';
import { useIsDesktop } from '../../../utils/useLayout.ts';
import { CaseDestination } from './CaseDestination.tsx';
import { DropArea } from './DropArea.tsx';
import { ExcludedFiles } from './ExcludedFiles.tsx';
import { StudyCards } from './StudyCards.tsx';
import { StudyForm, type DestinationHandle } from './StudyForm.tsx';

export interface UploadEditorProps extends Pick<
  ScreenProps<'Upload'>,
  'navigation'
> {
  /** The case or the patient from which the upload was started. */
  caseDetail?: Case;
  patient?: Patient;
}

export function UploadEditor({
  navigation,
  caseDetail,
  patient,
}: UploadEditorProps): ReactNode {
  const { t } = useTranslation();
  const { tenantId } = useMember();
  const isDesktop = useIsDesktop();
  const selection = useFileSelection();
  const [chosenKey, setChosenKey] = useState<string>();
  const [isReady, setIsReady] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const destinationRef = useRef<DestinationHandle>(null);
  const { studies, scanProgress } = selection;
  const releaseGuard = useUnsavedChangesGuard(studies.length > 0);

  const caseStudyUid =
    caseDetail?.studyInstanceUid ??
    listUnfinishedUploads().find(
      ({ caseSummary }) => caseSummary.id === caseDetail?.id,
    )?.studyInstanceUid;

  function getIneligibilityReason(study: SelectedStudy): string | undefined {
    if ((caseStudyUid ?? study.studyInstanceUid) !== study.studyInstanceUid) {
      return t('upload.otherStudy');
    }
    return exceedsCaseLimits(study) ? t('errors.case_too_large') : undefined;
  }

  const eligibleStudies = studies.filter(
    (study) => !getIneligibilityReason(study),
  );
  const study =
    eligibleStudies.length === 1
      ? eligibleStudies[0]
      : eligibleStudies.find(({ key }) => key === chosenKey);
  // The form stays open, with what was typed, when another study joins the selection.
  if (study && study.key !== chosenKey) setChosenKey(study.key);

  async function chooseStudy(key: string): Promise<void> {
    if (key === study?.key || isStarting) return;
    if (!destinationRef.current?.hasEdits || (await confirmDiscard()))
      setChosenKey(key);
  }

  function handleCaseResolved(caseSummary: CaseSummary | undefined): void {
    // The form is gone if the user left the screen or signed out meanwhile.
    if (!caseSummary || !study || !destinationRef.current) return;
    startUpload(
      { tenantId, caseSummary, studyInstanceUid: study.studyInstanceUid },
      study,
    );
    if (studies.length > 1 && !caseDetail) {
      selection.removeStudy(study);
      showInfoToast(
        t('upload.startedToast', { study: formatStudyName(caseSummary) }),
      );
    } else {
      releaseGuard();
      navigation.replace('UploadQueue', { caseId: caseSummary.id });
    }
  }

  function submitStudy(): void {
    setIsStarting(true);
    void Promise.resolve(destinationRef.current?.resolveCase())
      .then(handleCaseResolved)
      .finally(() => setIsStarting(false));
  }

  const subject = caseDetail?.patient ?? patient;
  return (
    <Screen
      title={t('upload.title')}
      subtitle={
        subject &&
        joinLabels(
          formatPatientTitle(subject),
          caseDetail && formatStudyName(caseDetail),
        )
      }
      icon={Upload}
      footer={
        study && (
          <FooterButton
            label={t('upload.start', { count: study.files.length })}
            icon={Upload}
            isBusy={isStarting}
            disabled={!isReady || scanProgress !== null}
            onPress={submitStudy}
          />
        )
      }>
      <Column gap="xl" style={isDesktop && styles.columns}>
        <Column gap="lg" grows={isDesktop}>
          <DropArea selection={selection} isDisabled={isStarting} />
          <StudyCards
            studies={studies}
            selectedKey={study?.key}
            getIneligibilityReason={getIneligibilityReason}
            onSelect={(key) => void chooseStudy(key)}
          />
          <ExcludedFiles selection={selection} />
        </Column>
        {study && (
          <Column
            key={study.key}
            gap="lg"
            style={isDesktop && styles.formColumn}>
            {caseDetail ? (
              <CaseDestination
                ref={destinationRef}
                study={study}
                onReadyChange={setIsReady}
                caseDetail={caseDetail}
              />
            ) : (
              <StudyForm
                ref={destinationRef}
                study={study}
                onReadyChange={setIsReady}
                initialPatient={patient}
              />
            )}
          </Column>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  formColumn: { flex: 1.4 },
});
