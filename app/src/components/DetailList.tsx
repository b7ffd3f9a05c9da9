import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../utils/useLayout.ts';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

export interface Detail {
  label: string;
  value: string | null | undefined;
}

/** Labelled values in as many columns as fit. Empty values are left out. */
export function DetailList({ details }: { details: Detail[] }): ReactNode {
  // Beyond 2, one column would be wider than a phone.
  const fontScale = Math.min(useFontScale(), 2);
  const widthLimits = { minWidth: 130 * fontScale, maxWidth: 230 * fontScale };
  return (
    <Row wraps gap="md" align="flex-start">
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Column key={label} style={[styles.detail, widthLimits]}>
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
  detail: { width: '47%' },
});
