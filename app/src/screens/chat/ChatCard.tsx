import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { useMessagesQuery } from '../../services/messageService.ts';
import { MessageThread } from './MessageThread.tsx';
import { UnreadMessageCount } from './UnreadMessageCount.tsx';

const PREVIEW_COUNT = 3;

/** The end of the thread, for the case's scrolling page. Typing happens on the chat's own screen, which has room for the keyboard. */
export function ChatCard({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      title={t('chat.title')}
      action={<UnreadMessageCount caseId={caseId} />}>
      <QueryContent
        query={useMessagesQuery(caseId)}
        skeleton={
          <Skeleton>
            <SkeletonBlock width="70%" height={42} />
          </Skeleton>
        }>
        {(messages) =>
          messages.length === 0 ? (
            <Text color="secondary">{t('chat.empty')}</Text>
          ) : (
            <MessageThread
              messages={messages.slice(0, PREVIEW_COUNT)}
              onOpenViewer={() => navigation.navigate('Viewer', { caseId })}
            />
          )
        }
      </QueryContent>
      <Button
        isCompact
        variant="secondary"
        icon={MessageCircle}
        label={t('chat.open')}
        onPress={() => navigation.navigate('Chat', { caseId })}
      />
    </Card>
  );
}
