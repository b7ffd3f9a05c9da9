import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import { useUnreadMessageCount } from '../../services/messageService.ts';

export function UnreadMessageCount({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadMessageCount(caseId);
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('chat.unreadCount', { count })}>
      <Chip tone="accent" icon={MessageCircle} label={String(count)} />
    </View>
  );
}
