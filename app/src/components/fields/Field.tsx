import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';

export interface FieldProps {
  label: string;
  hint?: string;
  /** In the user's words. It replaces the hint. */
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'secondary'}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

/** The frame of a text field or picker. */
export function useFieldFrameStyle(
  hasError: boolean,
  isFocused: boolean,
): ViewStyle {
  const theme = useTheme();
  const activeColor = theme.text[hasError ? 'error' : 'accent'];
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    backgroundColor: theme.field,
    borderColor: hasError || isFocused ? activeColor : theme.fieldBorder,
    boxShadow: isFocused ? `0 0 0 1px ${activeColor}` : undefined,
  };
}
