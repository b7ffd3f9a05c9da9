import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../constants/theme.ts';
import { radii } from '../constants/tokens.ts';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'accent',
  height = 6,
}: ProgressBarProps): ReactNode {
  const theme = useTheme();
  const percent = Math.floor(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.skeleton }]}>
      <View
        style={[
          styles.bar,
          { height, width: `${percent}%`, backgroundColor: theme.fills[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', borderRadius: radii.full },
});
