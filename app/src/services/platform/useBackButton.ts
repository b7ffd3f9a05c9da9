import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { useSessionStore } from '../../store/sessionStore.ts';

/**
 * Takes Android's back button while `onPress` is set, unless the lock or another
 * screen covers the caller. The caller that mounted last has precedence.
 */
export function useBackButton(
  onPress: (() => void) | undefined,
  { allowsLockedSession = false } = {},
): void {
  const navigation = use(NavigationContext);
  const handlePress = useEffectEvent(() => {
    if (!onPress || navigation?.isFocused() === false) return false;
    if (useSessionStore.getState().isLocked && !allowsLockedSession)
      return false;
    onPress();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, []);
}
