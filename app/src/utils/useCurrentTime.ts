import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

/** The time in ms since the epoch, renewed every `intervalMs` unless another screen covers the caller's. */
export function useCurrentTime(intervalMs = 30_000): number {
  const navigation = use(NavigationContext);
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(Date.now());
    const timer = setInterval(() => {
      if (navigation?.isFocused() !== false) updateTime();
    }, intervalMs);
    const unsubscribe = navigation?.addListener('focus', updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe?.();
    };
  }, [intervalMs, navigation]);
  return currentTime;
}
