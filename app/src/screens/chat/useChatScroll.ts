import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import {
  useCallback,
  useRef,
  useState,
  useSyncExternalStore,
  type ComponentPropsWithRef,
  type ComponentRef,
} from 'react';
import { Platform, type ScrollView } from 'react-native';
import { useSessionStore } from '../../store/sessionStore.ts';

/** Within this distance of the end, the list follows new messages. */
const END_THRESHOLD = 48;

interface ChatScroll {
  scrollProps: ComponentPropsWithRef<typeof ScrollView>;
  isAtEnd: boolean;
  /** Whether the user can see the last message now. */
  isEndSeen: boolean;
  scrollToEnd: () => void;
  /** Keeps the same messages in view when earlier ones are next added above them. */
  keepPosition: () => void;
}

/** Android runs a view command before the pending layout, so it would scroll within the old content. */
function runAfterLayout(runCommand: () => void): void {
  if (Platform.OS === 'android') requestAnimationFrame(runCommand);
  else runCommand();
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () =>
    focusManager.isFocused(),
  );
  const isLocked = useSessionStore((session) => session.isLocked);
  return useIsFocused() && isAppActive && !isLocked;
}

/** Holds the list at its end as messages arrive and the keyboard opens, unless the user has scrolled up. */
export function useChatScroll(firstSequence: number | undefined): ChatScroll {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, firstSequence });
  const [isAtEnd, setIsAtEnd] = useState(true);
  // A panel behind another tab has no height.
  const [hasHeight, setHasHeight] = useState(true);
  const isScreenVisible = useIsScreenVisible();
  const scrollToEnd = useCallback(() => {
    setIsAtEnd(true);
    runAfterLayout(() => ref.current?.scrollToEnd({ animated: false }));
  }, []);

  return {
    isAtEnd,
    isEndSeen: isAtEnd && hasHeight && isScreenVisible,
    scrollToEnd,
    keepPosition: () => setIsAtEnd(false),
    scrollProps: {
      ref,
      scrollEventThrottle: 32,
      onLayout({ nativeEvent: { layout } }) {
        setHasHeight(layout.height > 0);
        if (isAtEnd) scrollToEnd();
      },
      onScroll({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }) {
        const distance =
          contentSize.height - layoutMeasurement.height - contentOffset.y;
        if (distance < END_THRESHOLD) setIsAtEnd(true);
        else if (contentOffset.y < metricsRef.current.offset) setIsAtEnd(false);
        metricsRef.current.offset = contentOffset.y;
      },
      onContentSizeChange(_width, contentHeight) {
        const previous = metricsRef.current;
        metricsRef.current = { ...previous, contentHeight, firstSequence };
        if (isAtEnd) {
          scrollToEnd();
        } else if ((firstSequence ?? 0) < (previous.firstSequence ?? 0)) {
          const y = previous.offset + contentHeight - previous.contentHeight;
          runAfterLayout(() => ref.current?.scrollTo({ y, animated: false }));
        }
      },
    },
  };
}
