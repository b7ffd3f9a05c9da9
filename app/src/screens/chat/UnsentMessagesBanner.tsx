import { useNavigation } from '@react-navigation/native';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBanner } from '../../components/AppBanner.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import {
  useMessageOutbox,
  useOutgoingMessages,
  type OutgoingMessage,
} from '../../services/messages/messageOutbox.ts';
import { OutgoingBubble } from './MessageBubbles.tsx';

/** Keeps failed messages within reach after their author has left the case, or lost access to it. */
export function UnsentMessagesBanner(): ReactNode {
  useMessageOutbox();
  const messages = useOutgoingMessages(({ error }) => error);
  return messages.length > 0 && <UnsentMessages messages={messages} />;
}

function UnsentMessages({
  messages,
}: {
  messages: OutgoingMessage[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('chat.unsentCount', { count: messages.length });

  function openScreen(name: 'Chat' | 'Viewer', caseId: string): void {
    setIsOpen(false);
    navigation.navigate(name, { caseId });
  }

  return (
    <>
      <AppBanner
        tone="warning"
        icon={MessageCircleWarning}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          icon={MessageCircleWarning}
          iconTone="warning"
          onDismiss={() => setIsOpen(false)}>
          {messages.map((message) => (
            <Card key={message.id}>
              <OutgoingBubble
                message={message}
                onOpenViewer={() => openScreen('Viewer', message.caseId)}
              />
              <Button
                isCompact
                variant="tinted"
                label={t('chat.open')}
                onPress={() => openScreen('Chat', message.caseId)}
              />
            </Card>
          ))}
        </Dialog>
      )}
    </>
  );
}
