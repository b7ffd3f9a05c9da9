import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/tokens.ts';
import { useFontScale } from '../utils/useLayout.ts';
import type { Option } from './OptionSheet.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

/** Keeps the next tab in view beside a long name. */
const MAX_LABEL_WIDTH = 200;

export interface FilterTabsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling. */
  wraps?: boolean;
}

/** A choice of one among a few options, all in view. */
export function FilterTabs<Value>({
  label,
  options,
  value,
  onChange,
  wraps,
}: FilterTabsProps<Value>): ReactNode {
  const theme = useTheme();
  const maxLabelWidth = MAX_LABEL_WIDTH * useFontScale();
  const tabs = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.tabs, wraps && styles.wraps]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = option.tone ?? 'accent';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.tab,
                isSelected
                  ? {
                      backgroundColor: theme.tints[tone],
                      borderColor: theme.fills[tone],
                    }
                  : { backgroundColor: theme.card, borderColor: theme.border },
              ]}>
              <Text
                variant="label"
                color={isSelected ? tone : 'secondary'}
                align="center"
                numberOfLines={wraps ? undefined : 1}
                style={!wraps && { maxWidth: maxLabelWidth }}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (wraps) return tabs;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}>
      {tabs}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  tabs: { flexDirection: 'row', columnGap: spacing.sm },
  wraps: { flexWrap: 'wrap' },
  target: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.md,
    outlineOffset: -2,
  },
  tab: {
    justifyContent: 'center',
    minHeight: 37,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
