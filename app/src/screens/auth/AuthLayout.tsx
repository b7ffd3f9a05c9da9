import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { useKeyboardHeight } from '../../services/platform/keyboard';
import {
  LANGUAGE_NAMES,
  usePreferencesStore,
} from '../../store/preferencesStore.ts';
import { BrandHeader } from './BrandHeader.tsx';

interface AuthLayoutProps {
  title?: string;
  subtitle?: string;
  /** A smaller mark and wordmark, for a page with more content. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** The frame of every page outside a tenant: sign-in, the lock and the tenant picker. */
export function AuthLayout({
  title,
  subtitle,
  isCompact,
  children,
}: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const keyboardHeight = useKeyboardHeight();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: theme.canvas }]}>
      <Column grows style={{ paddingBottom: keyboardHeight }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}>
          <PreferenceToggles />
          <Column role="main" gap="xl" justify="center" style={styles.column}>
            <BrandHeader isCompact={isCompact} />
            {title !== undefined && (
              <Column gap="sm">
                <Text
                  role="heading"
                  aria-level={1}
                  variant="title"
                  align="center">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text color="secondary" align="center">
                    {subtitle}
                  </Text>
                )}
              </Column>
            )}
            <Column gap="lg">{children}</Column>
          </Column>
          <Column role="contentinfo" style={styles.footer}>
            <Text variant="small" color="muted" align="center">
              {t('auth.footer')}
            </Text>
          </Column>
        </ScrollView>
      </Column>
    </SafeAreaView>
  );
}

function PreferenceToggles(): ReactNode {
  const { t } = useTranslation();
  const { themeName, language } = usePreferencesStore();
  const otherLanguage = language === 'en' ? 'pl' : 'en';
  const isDark = themeName === 'dark';
  return (
    <Row gap="xs" justify="flex-end" style={styles.toggles}>
      <Button
        isCompact
        variant="text"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() =>
          void usePreferencesStore.setState({ language: otherLanguage })
        }
      />
      <IconButton
        icon={isDark ? Sun : Moon}
        label={t(isDark ? 'auth.useLightTheme' : 'auth.useDarkTheme')}
        onPress={() =>
          void usePreferencesStore.setState({
            themeName: isDark ? 'light' : 'dark',
          })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  toggles: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: 31,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: 31, paddingBottom: spacing.lg },
});
