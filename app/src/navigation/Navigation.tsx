import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTheme } from '../constants/theme.ts';
import { AccountGate } from '../screens/auth/AccountGate.tsx';
import { AuthFlow } from '../screens/auth/AuthFlow.tsx';
import { SessionCover } from '../screens/auth/SessionCover.tsx';
import { trackIncomingLinks } from '../services/platform/location';
import { useProfileQuery } from '../services/profileService.ts';
import { useRealtimeUpdates } from '../services/realtimeService.ts';
import { useOwnMembershipsQuery } from '../services/tenantService.ts';
import { MemberContext } from '../store/memberContext.ts';
import { useSessionStore } from '../store/sessionStore.ts';
import { linking } from './linking.ts';
import { MainNavigator } from './MainNavigator.tsx';

export function Navigation(): ReactNode {
  const { isRestored, token, tenantId } = useSessionStore();
  useRealtimeUpdates();
  useEffect(() => trackIncomingLinks(), []);
  return (
    <SessionCover>
      {token === null ? (
        isRestored && <AuthFlow />
      ) : (
        <AccountGate>
          <MemberNavigation key={tenantId} />
        </AccountGate>
      )}
    </SessionCover>
  );
}

function MemberNavigation(): ReactNode {
  const theme = useTheme();
  const tenantId = useSessionStore((session) => session.tenantId);
  const profile = useProfileQuery().data;
  const membership = useOwnMembershipsQuery().data?.items.find(
    (item) => item.tenantId === tenantId,
  );
  const member = useMemo(
    () => profile && membership && { ...profile, ...membership },
    [profile, membership],
  );
  if (!member) return null;
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <MemberContext value={member}>
      <NavigationContainer
        linking={linking}
        documentTitle={{ enabled: false }}
        theme={{
          ...baseTheme,
          colors: { ...baseTheme.colors, background: theme.groupedCanvas },
        }}>
        <MainNavigator />
      </NavigationContainer>
    </MemberContext>
  );
}
