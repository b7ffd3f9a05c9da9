import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout.tsx';
import { Column } from '../../components/Layout.tsx';
import { spacing } from '../../constants/tokens.ts';
import { requestAlertPermission } from '../../services/pushService.ts';
import { useAlertStore } from '../../store/alertStore.ts';
import { usePreferencesStore } from '../../store/preferencesStore.ts';

/** Explains the system's question before it is asked, because a refusal there is final. */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const permission = useAlertStore((state) => state.permission);
  const isDismissed = usePreferencesStore(
    (state) => state.isAlertPromptDismissed,
  );
  if (permission !== 'default' || isDismissed) return null;
  return (
    <Column style={styles.prompt}>
      <Callout
        tone="accent"
        title={t('notifications.prompt.title')}
        message={t('notifications.prompt.message')}
        actions={[
          {
            variant: 'primary',
            icon: BellRing,
            label: t('notifications.turnOn'),
            onPress: () => void requestAlertPermission(),
          },
          {
            variant: 'text',
            label: t('notifications.prompt.dismiss'),
            onPress: () =>
              void usePreferencesStore.setState({
                isAlertPromptDismissed: true,
              }),
          },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.lg },
});
