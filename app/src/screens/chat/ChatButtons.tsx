import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { useUnreadMessageCount } from '../../services/messageService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { attachCurrentFrame } from './attachCurrentFrame.ts';
import { useChatRequest } from './chatRequests.ts';

export function ChatButton({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount(caseId);
  const openChat = (): void => navigation.navigate('Chat', { caseId });
  useChatRequest(caseId, openChat);
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={joinLabels(
          t('chat.title'),
          count > 0 && t('chat.unreadCount', { count }),
        )}
        onPress={openChat}
      />
      {count > 0 && <CountBadge count={count} style={styles.badge} />}
    </View>
  );
}

/** Opens the chat with the viewer's frame attached. */
export function DiscussFrameButton({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={MessageCirclePlus}
      label={t('chat.discussImage')}
      onPress={() =>
        attachCurrentFrame(caseId) &&
        navigation.navigate('Chat', { caseId }, { pop: true })
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { top: 0, right: 0 },
});
