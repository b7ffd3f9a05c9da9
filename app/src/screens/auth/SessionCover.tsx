import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Column } from '../../components/Layout.tsx';
import { ToastHost } from '../../components/ToastHost.tsx';
import { useTheme } from '../../constants/theme.ts';
import { blockAppInput } from '../../services/platform/blockAppInput';
import { protectAppSwitcher } from '../../services/platform/protectAppSwitcher';
import {
  monitorUserActivity,
  recordUserActivity,
} from '../../services/session/userActivity.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import { AuthFlow } from './AuthFlow.tsx';
import { BrandHeader } from './BrandHeader.tsx';
import { LockScreen } from './LockScreen.tsx';

/** Acts on the store's change, before the lock screen renders and takes the focus. */
function blockInputWhileLocked(): () => void {
  let unblockInput: (() => void) | undefined;
  const unsubscribe = useSessionStore.subscribe(({ isLocked }, previous) => {
    if (isLocked === previous.isLocked) return;
    unblockInput?.();
    unblockInput = isLocked ? blockAppInput() : undefined;
  });
  return () => {
    unsubscribe();
    unblockInput?.();
  };
}

/** Hides `children`, with their dialogs and toasts, while the session is locked or expired. */
export function SessionCover({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const { isLocked, isExpired, profile } = useSessionStore();
  useEffect(() => monitorUserActivity(), []);
  useEffect(() => blockInputWhileLocked(), []);
  useEffect(() => protectAppSwitcher(), []);

  return (
    <Column
      grows
      onTouchStart={recordUserActivity}
      onTouchMove={recordUserActivity}
      style={{ backgroundColor: theme.canvas }}>
      <Column
        grows
        collapsable={false}
        aria-hidden={isLocked}
        style={isLocked && styles.hidden}
        {...Platform.select({ web: { inert: isLocked } })}>
        <Portal.Host>{children}</Portal.Host>
        <ToastHost />
      </Column>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          {isExpired ? (
            <AuthFlow expiredEmail={profile?.email} />
          ) : (
            <LockScreen />
          )}
        </View>
      )}
      {Platform.OS === 'ios' && <AppSwitcherCover />}
    </Column>
  );
}

/** iOS only blurs the app's preview natively; this makes it opaque. */
function AppSwitcherCover(): ReactNode {
  const theme = useTheme();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  if (isActive) return null;
  return (
    <Column
      justify="center"
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.canvas }]}>
      <BrandHeader />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Not `display: none`, which resets scroll positions and resizes the viewer.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
