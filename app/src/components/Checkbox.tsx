import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/tokens.ts';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export interface CheckboxProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Leaves `label` as the accessible name only. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  caption,
  value,
  onChange,
  disabled,
  isLabelHidden,
}: CheckboxProps): ReactNode {
  const theme = useTheme();
  const Indicator = value ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-label={isLabelHidden ? label : undefined}
      aria-checked={value}
      haptic="selection"
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.checkbox, isLabelHidden && styles.square]}>
      <Indicator
        size={24}
        color={value ? theme.text.accent : theme.fieldBorder}
      />
      {!isLabelHidden && (
        <Column grows>
          <Text>{label}</Text>
          {Boolean(caption) && (
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          )}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
  square: { width: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
