import BellRing from 'lucide-react-native/icons/bell-ring';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { SettingsGroup, SettingsRow } from '../../components/SettingsGroup.tsx';
import { playAlarm } from '../../services/platform/playAlarm';
import { systemNotifications } from '../../services/platform/systemNotifications';
import { requestAlertPermission } from '../../services/pushService.ts';
import { useAlertStore } from '../../store/alertStore.ts';
import { showInfoToast } from '../../utils/toasts.ts';

export function AlertSettingsGroup(): ReactNode {
  const { t } = useTranslation();
  const { permission, isPushActive } = useAlertStore();
  const status = permission === 'granted' && isPushActive ? 'push' : permission;
  const enableNotifications =
    permission === 'default'
      ? requestAlertPermission
      : permission === 'denied' && systemNotifications.openSettings;
  return (
    <SettingsGroup title={t('notifications.settings.title')}>
      <SettingsRow
        icon={BellRing}
        label={t('notifications.title')}
        caption={status ? t(`notifications.status.${status}`) : undefined}>
        {enableNotifications && (
          <Button
            isCompact
            variant="text"
            label={t('notifications.turnOn')}
            onPress={() => void enableNotifications()}
          />
        )}
      </SettingsRow>
      <SettingsRow
        icon={Volume2}
        label={t('notifications.settings.sound')}
        caption={t('notifications.channels.alarm')}>
        <Button
          isCompact
          variant="text"
          label={t('notifications.settings.play')}
          onPress={() =>
            void playAlarm().catch(() =>
              showInfoToast(t('notifications.settings.soundBlocked')),
            )
          }
        />
      </SettingsRow>
    </SettingsGroup>
  );
}
