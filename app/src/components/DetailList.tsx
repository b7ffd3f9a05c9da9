import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/tokens.ts';
import { useFontScale } from '../utils/useLayout.ts';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

export interface Detail {
  label: string;
  value: string | null | undefined;
}

/** A longer value takes two columns, so that a long surname isn't broken. */
const MAX_SHORT_VALUE_LENGTH = 30;

/** Labelled values in as many columns as fit. Empty values are left out. */
export function DetailList({ details }: { details: Detail[] }): ReactNode {
  // Beyond 2, one column would be wider than a phone.
  const fontScale = Math.min(useFontScale(), 2);
  const widthLimits = { minWidth: 130 * fontScale, maxWidth: 230 * fontScale };
  const longValueStyle = {
    width: '100%',
    maxWidth: 2 * widthLimits.maxWidth + spacing.md,
  } as const;
  return (
    <Row wraps gap="md" align="flex-start">
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Column
            key={label}
            style={[
              styles.detail,
              widthLimits,
              (value?.length ?? 0) > MAX_SHORT_VALUE_LENGTH && longValueStyle,
            ]}>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Column>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { flexGrow: 1, width: '47%' },
});
