import type { DayLayout } from '@sagitta/core/appointments/dayLayout.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ComponentRef,
} from 'react';
import type { ScrollView } from 'react-native';

/** 08:00, counted back from midnight because the clocks change before it. */
const MORNING_TO_MIDNIGHT_MS = 16 * 60 * MINUTE_MS;

interface DayScroll {
  anchorTime: number;
  scrollProps: Pick<
    ComponentPropsWithRef<typeof ScrollView>,
    'ref' | 'onLayout'
  >;
}

/** Opens the day at `appointmentId`, the current time, its first appointment or its morning. */
export function useDayScroll(
  layout: DayLayout,
  {
    appointmentId,
    currentTime,
  }: { appointmentId?: string; currentTime?: number },
): DayScroll {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const scrolledKeyRef = useRef<string>(null);
  const blocks = layout.columns
    .flat()
    .filter((block) => block.appointment)
    .sort((a, b) => a.start - b.start);
  const requestedStart = blocks.find(({ key }) => key === appointmentId)?.start;
  const anchorTime =
    requestedStart ??
    currentTime ??
    blocks[0]?.start ??
    layout.end - MORNING_TO_MIDNIGHT_MS;

  const scrollToAnchor = useEffectEvent(() => {
    // Starts half an hour earlier, to keep the previous slot in view.
    const topTick =
      layout.ticks.filter((tick) => tick <= anchorTime).at(-2) ?? layout.start;
    ref.current?.scrollTo({ y: layout.getOffset(topTick), animated: false });
  });
  // Neither the clock nor a colleague's booking moves the view afterwards.
  const anchorKey = String(requestedStart);
  useEffect(() => {
    if (!isLaidOut || scrolledKeyRef.current === anchorKey) return;
    scrolledKeyRef.current = anchorKey;
    scrollToAnchor();
  }, [isLaidOut, anchorKey]);

  return {
    anchorTime,
    scrollProps: {
      ref,
      onLayout: (event) => setIsLaidOut(event.nativeEvent.layout.height > 0),
    },
  };
}
