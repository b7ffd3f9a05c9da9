import type { Message } from '@sagitta/core/messages/schemas.ts';
import { Fragment, type ReactNode } from 'react';
import { Text } from '../../components/Text.tsx';
import { formatDate } from '../../utils/dateFormats.ts';
import { SentBubble } from './MessageBubbles.tsx';

interface MessageThreadProps {
  /** Newest first. */
  messages: Message[];
  onOpenViewer?: () => void;
}

/** Messages from the oldest down, under a heading for each day. */
export function MessageThread({
  messages,
  onOpenViewer,
}: MessageThreadProps): ReactNode {
  return messages
    .map((message, index) => {
      const date = formatDate(message.createdAt);
      const previous = messages[index + 1];
      const startsDay = !previous || formatDate(previous.createdAt) !== date;
      return (
        <Fragment key={message.id}>
          {startsDay && (
            <Text variant="overline" color="muted" align="center">
              {date}
            </Text>
          )}
          <SentBubble
            message={message}
            hidesAuthor={!startsDay && previous.authorId === message.authorId}
            onOpenViewer={onOpenViewer}
          />
        </Fragment>
      );
    })
    .reverse();
}
