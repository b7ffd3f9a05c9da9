import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/screen/Screen.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import type { ScreenProps } from '../../../navigation/types.ts';
import type { QueryState } from '../../../services/api/getVisibleData.ts';
import { useCaseQuery } from '../../../services/caseService.ts';
import { usePatientQuery } from '../../../services/patientService.ts';
import { UploadEditor, type UploadEditorProps } from './UploadEditor.tsx';

/** Loads the case or the patient that the upload is for. */
export function UploadScreen({
  navigation,
  route,
}: ScreenProps<'Upload'>): ReactNode {
  const { caseId, patientId } = route.params ?? {};
  const patientQuery = usePatientQuery(caseId ? undefined : patientId);
  if (caseId)
    return <CaseUploadScreen navigation={navigation} caseId={caseId} />;
  if (patientId && !patientQuery.data)
    return <LoadingScreen query={patientQuery} />;
  return (
    <UploadEditor
      key={patientId}
      navigation={navigation}
      patient={patientQuery.data}
    />
  );
}

function CaseUploadScreen({
  navigation,
  caseId,
}: UploadEditorProps & { caseId: string }): ReactNode {
  const caseQuery = useCaseQuery(caseId);
  if (!caseQuery.data) return <LoadingScreen query={caseQuery} />;
  return (
    <UploadEditor
      key={caseId}
      navigation={navigation}
      caseDetail={caseQuery.data}
    />
  );
}

function LoadingScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('upload.title')} icon={Upload}>
      <QueryContent
        query={query}
        skeleton={<CardSkeletons count={1} minHeight={280} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
