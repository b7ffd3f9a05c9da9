import type {
  Message,
  MessageContent,
} from '@sagitta/core/messages/schemas.ts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { useCardStyle } from '../../components/Card.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import {
  discardMessage,
  retryMessage,
  type OutgoingMessage,
} from '../../services/messages/messageOutbox.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { useMember } from '../../store/memberContext.ts';
import { formatTime } from '../../utils/dateFormats.ts';
import { getErrorMessage } from '../../utils/errorMessages.ts';
import { FrameLink } from './FrameLink.tsx';

interface BubbleProps<Content> {
  message: Content;
  onOpenViewer?: () => void;
}

function Bubble({
  message: { caseId, text, frame },
  tone,
  footnote,
  onOpenViewer,
}: BubbleProps<MessageContent & { caseId: string }> & {
  /** Absent for another member's message. */
  tone?: 'accent' | 'error';
  footnote: string;
}): ReactNode {
  const theme = useTheme();
  const cardStyle = useCardStyle();
  return (
    <Column
      gap="xs"
      style={
        tone
          ? [styles.bubble, styles.own, { backgroundColor: theme.tints[tone] }]
          : [cardStyle, styles.bubble, styles.other]
      }>
      {frame && (
        <FrameLink caseId={caseId} frame={frame} onOpenViewer={onOpenViewer} />
      )}
      {text !== '' && <Text selectable>{text}</Text>}
      <Text
        variant="tab"
        color={tone === 'error' ? 'error' : 'neutral'}
        align="right">
        {footnote}
      </Text>
    </Column>
  );
}

export function SentBubble({
  hidesAuthor,
  ...props
}: BubbleProps<Message> & { hidesAuthor?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { authorId, authorName, authorRole, createdAt } = props.message;
  const isOwn = authorId === useMember().userId;
  return (
    <Column role="article" gap="xs">
      {!isOwn && !hidesAuthor && (
        <Text variant="small" color="secondary" style={styles.author}>
          <Text variant="label">{authorName}</Text>
          {` · ${t(`roles.${authorRole}`)}`}
        </Text>
      )}
      <Bubble
        {...props}
        tone={isOwn ? 'accent' : undefined}
        footnote={formatTime(createdAt)}
      />
    </Column>
  );
}

export function OutgoingBubble(props: BubbleProps<OutgoingMessage>): ReactNode {
  const { t } = useTranslation();
  const { id, error, isSending, sentMessage } = props.message;
  if (sentMessage) return <SentBubble {...props} message={sentMessage} />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) discardMessage(id);
  }

  return (
    <Column role="article" gap="xs">
      <Bubble
        {...props}
        tone={error ? 'error' : 'accent'}
        footnote={t(error ? 'chat.notSent' : 'chat.sending')}
      />
      {Boolean(error) && (
        <>
          <Text variant="caption" color="secondary" align="right">
            {getErrorMessage(error)}
          </Text>
          <Row justify="flex-end">
            <Button
              isCompact
              variant="text"
              label={t('common.delete')}
              onPress={() => void confirmDeletion()}
            />
            <Button
              isCompact
              variant="secondary"
              icon={RotateCw}
              label={t('common.retry')}
              isBusy={isSending}
              onPress={() => retryMessage(id)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingTop: 10,
    paddingBottom: 6,
    paddingHorizontal: 14,
    borderRadius: 18,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  author: { marginTop: spacing.xs, marginLeft: spacing.xs },
});
