import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { typography } from '../../../constants/tokens.ts';

const PLOT_HEIGHT = 140;
/** The library's space above and below the plot. */
const PLOT_MARGIN = 24;
const AXIS_WIDTH = 52;
const SECTION_COUNT = 4;
const MAX_BAR_WIDTH = 48;

export interface StackedBarChartProps {
  /** The text alternative. */
  description: string;
  /** Each bar's segments from the axis up, in the order of `colors`. */
  bars: { label: string; valueLabel: string; values: number[] }[];
  colors: string[];
  /** The axis ticks are multiples of it. */
  tickUnit: number;
  formatTick: (value: number) => string;
}

/** A series of days. Only the first and the last bar have a label. */
export function StackedBarChart({
  description,
  bars,
  colors,
  tickUnit,
  formatTick,
}: StackedBarChartProps): ReactNode {
  const theme = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const maxTotal = Math.max(
    1,
    ...bars.map(({ values }) => values.reduce((a, b) => a + b)),
  );
  const stepValue = Math.ceil(maxTotal / SECTION_COUNT / tickUnit) * tickUnit;
  const slotWidth = plotWidth / bars.length;
  const barWidth = Math.min(slotWidth * 0.65, MAX_BAR_WIDTH);
  const spacing = slotWidth - barWidth;
  // An empty bar centres the others: the web applies initialSpacing twice.
  const spacer = {
    stacks: [{ value: 0, barWidth: spacing / 4 }],
    spacing: spacing / 4,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) =>
        setPlotWidth(nativeEvent.layout.width - AXIS_WIDTH)
      }>
      {/* Without `inert`, each bar is a stop of the Tab key. */}
      <View style={styles.plot} {...Platform.select({ web: { inert: true } })}>
        {plotWidth > 0 && (
          <BarChart
            disablePress
            disableScroll
            animationDuration={0}
            stackData={[
              spacer,
              ...bars.map(({ values }) => ({
                stacks: values.map((value, index) => ({
                  value,
                  color: colors[index],
                })),
              })),
            ]}
            width={plotWidth}
            height={PLOT_HEIGHT}
            barWidth={barWidth}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            noOfSections={SECTION_COUNT}
            maxValue={stepValue * SECTION_COUNT}
            formatYLabel={(text) => formatTick(Number(text))}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={[typography.tab, { color: theme.text.secondary }]}
            xAxisLabelsHeight={0}
            xAxisColor={theme.borderStrong}
            rulesType="solid"
            rulesColor={theme.border}
          />
        )}
      </View>
      <Row justify="space-between" align="flex-start" style={styles.labels}>
        {[bars[0], bars.at(-1)].map((bar, index) => (
          <Text key={index} variant="tab" color="secondary">
            {bar?.label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: PLOT_HEIGHT + PLOT_MARGIN,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  labels: { marginLeft: AXIS_WIDTH },
});
