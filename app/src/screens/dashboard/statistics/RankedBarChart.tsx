import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { radii } from '../../../constants/tokens.ts';
import type { StackedBarChartProps } from './StackedBarChart.tsx';

/** Horizontal bars, each below its label, so that a long name stays whole. */
export function RankedBarChart({
  description,
  bars,
  colors,
}: StackedBarChartProps): ReactNode {
  const totals = bars.map(({ values }) => values.reduce((a, b) => a + b));
  const maxTotal = Math.max(1, ...totals);
  return (
    <Column accessible role="img" aria-label={description} gap="md">
      {bars.map(({ label, valueLabel, values }, barIndex) => (
        <Column key={barIndex} gap="xs">
          <Row justify="space-between" align="flex-end" gap="md">
            <Column grows>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
            </Column>
            <Text variant="label">{valueLabel}</Text>
          </Row>
          <View style={styles.bar}>
            {values.map((value, index) => (
              <View
                key={index}
                style={[
                  styles.segment,
                  {
                    width: `${(100 * value) / maxTotal}%`,
                    backgroundColor: colors[index],
                  },
                ]}
              />
            ))}
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  segment: { height: 8, borderRadius: radii.full },
});
