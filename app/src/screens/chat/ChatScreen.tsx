import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelInset } from '../../components/screen/PanelInset.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { useCaseRoom } from '../../services/realtimeService.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { ChatPanel, ChatSkeleton } from './ChatPanel.tsx';

export function ChatScreen({
  route,
  navigation,
}: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const caseQuery = useCaseQuery(caseId);
  const caseDetail = getVisibleData(caseQuery);
  useCaseRoom(caseDetail?.id);
  return (
    <Screen
      icon={MessageCircle}
      title={
        caseDetail ? formatPatientTitle(caseDetail.patient) : t('chat.title')
      }
      subtitle={
        caseDetail &&
        joinLabels(
          t('chat.title'),
          formatStudyName(caseDetail),
          caseDetail.patient.mrn,
        )
      }
      width="form"
      scrolls={false}>
      <PanelInset>
        <QueryContent query={caseQuery} skeleton={<ChatSkeleton />}>
          {() => (
            <ChatPanel
              key={caseId}
              caseId={caseId}
              onOpenViewer={() => navigation.navigate('Viewer', { caseId })}
            />
          )}
        </QueryContent>
      </PanelInset>
    </Screen>
  );
}
