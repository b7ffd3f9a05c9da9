import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/states/ErrorBoundary.tsx';
import { useTheme } from '../constants/theme.ts';
import { AccountGate } from '../screens/auth/AccountGate.tsx';
import { AuthFlow } from '../screens/auth/AuthFlow.tsx';
import { AuthLayout } from '../screens/auth/AuthLayout.tsx';
import { SessionCover } from '../screens/auth/SessionCover.tsx';
import { AlertHost } from '../screens/notifications/AlertHost.tsx';
import {
  AlertCaseOpener,
  AlertTenantSwitch,
} from '../screens/notifications/AlertNavigation.tsx';
import { TenantGate } from '../screens/tenants/TenantGate.tsx';
import { trackIncomingLinks } from '../services/platform/location';
import { useRealtimeUpdates } from '../services/realtimeService.ts';
import { useSessionStore } from '../store/sessionStore.ts';
import { linking } from './linking.ts';
import { MainNavigator } from './MainNavigator.tsx';

export function Navigation(): ReactNode {
  const { isRestored, token } = useSessionStore();
  useRealtimeUpdates();
  useEffect(() => trackIncomingLinks(), []);
  return (
    <SessionCover>
      <AlertHost />
      {token === null ? (
        isRestored && <AuthFlow />
      ) : (
        <AccountGate>
          <TenantGate>
            {/* For dialogs and banners, which render outside their screen. */}
            <ErrorBoundary Frame={AuthLayout}>
              <MemberNavigation />
            </ErrorBoundary>
          </TenantGate>
          <AlertTenantSwitch />
        </AccountGate>
      )}
    </SessionCover>
  );
}

function MemberNavigation(): ReactNode {
  const theme = useTheme();
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: theme.groupedCanvas },
      }}>
      <MainNavigator />
      <AlertCaseOpener />
    </NavigationContainer>
  );
}
