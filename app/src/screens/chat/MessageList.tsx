import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Column } from '../../components/Layout.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { spacing } from '../../constants/tokens.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useOutgoingMessages } from '../../services/messages/messageOutbox.ts';
import {
  useMarkMessagesRead,
  useMessagesQuery,
  useUnreadMessageCount,
} from '../../services/messageService.ts';
import type { ChatProps } from './ChatPanel.tsx';
import { OutgoingBubble } from './MessageBubbles.tsx';
import { MessageThread } from './MessageThread.tsx';
import { useChatScroll } from './useChatScroll.ts';

export function MessageList({
  caseId,
  onOpenViewer,
  skeleton,
}: ChatProps & { skeleton: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useMessagesQuery(caseId);
  const unreadCount = useUnreadMessageCount(caseId);
  const messages = getVisibleData(query) ?? [];
  const lastSequence = messages[0]?.sequence;
  const ownMessages = useOutgoingMessages(
    (message) => message.caseId === caseId,
  );
  const outgoing = ownMessages.filter(({ id, sentMessage }) =>
    sentMessage
      ? sentMessage.sequence > (lastSequence ?? 0)
      : !messages.some((message) => message.id === id),
  );
  const { scrollProps, isAtEnd, isEndSeen, scrollToEnd, keepPosition } =
    useChatScroll(messages.at(-1)?.sequence);
  useMarkMessagesRead(caseId, isEndSeen ? lastSequence : undefined);
  useEffect(scrollToEnd, [scrollToEnd, ownMessages.length]);

  return (
    <Column grows>
      <ScrollView
        {...scrollProps}
        role="log"
        aria-label={t('chat.title')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <QueryContent query={query} skeleton={skeleton}>
          {() =>
            messages.length + outgoing.length === 0 && (
              <EmptyState icon={MessageCircle} message={t('chat.empty')} />
            )
          }
        </QueryContent>
        {query.hasNextPage && (
          <Button
            isCompact
            variant="text"
            label={t(
              query.isFetchNextPageError
                ? 'chat.earlierFailed'
                : 'chat.showEarlier',
            )}
            isBusy={query.isFetchingNextPage}
            onPress={() => {
              keepPosition();
              void query.fetchNextPage();
            }}
          />
        )}
        <MessageThread messages={messages} onOpenViewer={onOpenViewer} />
        {outgoing.map((message) => (
          <OutgoingBubble
            key={message.id}
            message={message}
            onOpenViewer={onOpenViewer}
          />
        ))}
      </ScrollView>
      {!isAtEnd && unreadCount > 0 && (
        <Button
          isCompact
          icon={ArrowDown}
          label={t('chat.unreadCount', { count: unreadCount })}
          style={styles.unreadButton}
          onPress={scrollToEnd}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
  unreadButton: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
  },
});
