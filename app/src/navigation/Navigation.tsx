import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../constants/theme.ts';
import { useProfileQuery } from '../services/authService.ts';
import { useRealtimeUpdates } from '../services/realtimeService.ts';
import { useOwnMembershipsQuery } from '../services/tenantService.ts';
import { MemberContext } from '../store/memberContext.ts';
import { useSessionStore } from '../store/sessionStore.ts';
import { linking } from './linking.ts';
import { MainNavigator } from './MainNavigator.tsx';

export function Navigation(): ReactNode {
  const { token, tenantId } = useSessionStore();
  useRealtimeUpdates();
  return token !== null && <MemberNavigation key={tenantId} />;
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
