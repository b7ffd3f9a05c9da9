import type { DayBlock } from '@sagitta/core/appointments/dayLayout.ts';
import { useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import type { TouchableProps } from '../../components/Touchable.tsx';

/** Columns, then rows. */
const STEPS: Record<string, [number, number]> = {
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
};

/** Returns the props with which a block passes the focus to its neighbours. */
export function useArrowKeyFocus(
  columns: DayBlock[][],
): (
  columnIndex: number,
  block: DayBlock,
) => Pick<TouchableProps, 'ref' | 'onKeyDown'> {
  const [views] = useState(
    () => new WeakMap<DayBlock, ComponentRef<typeof View> | null>(),
  );
  return (columnIndex, block) => ({
    ref(view) {
      views.set(block, view);
    },
    onKeyDown(event) {
      const step = STEPS[event.nativeEvent.key];
      if (!step) return;
      const [columnStep, rowStep] = step;
      const blocks = columns[columnIndex + columnStep] ?? [];
      const target =
        columnStep === 0
          ? blocks[blocks.indexOf(block) + rowStep]
          : (blocks.find(({ end }) => end > block.start) ?? blocks.at(-1));
      event.preventDefault();
      if (target) views.get(target)?.focus();
    },
  });
}
