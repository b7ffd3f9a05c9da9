import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

export interface Detail {
  label: string;
  value: string | null | undefined;
}

/** Labelled values in as many columns as fit. Empty values are left out. */
export function DetailList({ details }: { details: Detail[] }): ReactNode {
  return (
    <Row wraps gap="md" align="flex-start">
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Column key={label} style={styles.detail}>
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
  detail: { width: '47%', minWidth: 130, maxWidth: 230 },
});
