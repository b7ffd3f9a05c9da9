import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnPair } from '../../components/ColumnPair.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { SettingsGroup, SettingsRow } from '../../components/SettingsGroup.tsx';
import { Text } from '../../components/Text.tsx';
import { SECTION_ICONS } from '../../navigation/sections.ts';
import { signOut } from '../../services/authService.ts';
import {
  canChangeServer,
  getServerUrl,
} from '../../services/platform/serverUrl';
import { formatServerUrl } from '../../services/serverSetting/serverAddress.ts';
import { lockSession } from '../../services/session/userActivity.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { useMember } from '../../store/memberContext.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { DisclaimerDialog } from '../auth/DisclaimerDialog.tsx';
import { AlertSettingsGroup } from '../notifications/AlertSettingsGroup.tsx';
import { TenantSettingsGroup } from '../tenants/TenantSettingsGroup.tsx';
import { AvailabilityGroup } from '../worklist/readers/AvailabilityGroup.tsx';
import { AppearanceGroup } from './AppearanceGroup.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, disclaimerAcceptedAt } = useMember();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen
      title={t('sections.Settings')}
      icon={SECTION_ICONS.Settings}
      width="wide">
      <ColumnPair>
        <>
          <ListRow
            icon={UserRound}
            title={displayName}
            caption={email}
            onPress={() => navigation.navigate('Profile')}>
            <Text variant="caption" color="accent">
              {t('settings.editProfile')}
            </Text>
          </ListRow>
          <AvailabilityGroup />
          <TenantSettingsGroup />
          <AlertSettingsGroup />
        </>
        <>
          <AppearanceGroup />
          <SettingsGroup title={t('settings.security')}>
            <SettingsRow
              icon={KeyRound}
              label={t('changePassword.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <SettingsRow
              icon={MonitorSmartphone}
              label={t('devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
            <SettingsRow
              icon={LockKeyhole}
              label={t('settings.lockNow')}
              caption={t('settings.lockCaption')}
              onPress={lockSession}
            />
          </SettingsGroup>
          <SettingsGroup>
            {canChangeServer && (
              <SettingsRow
                icon={Server}
                label={t('server.title')}
                caption={formatServerUrl(getServerUrl())}
              />
            )}
            <SettingsRow
              icon={ShieldCheck}
              label={t('disclaimer.title')}
              onPress={() => setIsDisclaimerOpen(true)}
            />
            <SettingsRow
              isDestructive
              icon={LogOut}
              label={t('auth.signOut')}
              onPress={() => void confirmSignOut()}
            />
          </SettingsGroup>
        </>
      </ColumnPair>
      {isDisclaimerOpen && disclaimerAcceptedAt !== null && (
        <DisclaimerDialog onDismiss={() => setIsDisclaimerOpen(false)}>
          <Text variant="caption" color="success">
            {t('disclaimer.acceptedAt', {
              time: formatDateTime(disclaimerAcceptedAt),
            })}
          </Text>
        </DisclaimerDialog>
      )}
    </Screen>
  );
}
