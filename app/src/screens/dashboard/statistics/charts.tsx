import type { TurnaroundGroup } from '@sagitta/core/dashboard/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { formatTurnaround } from '../turnaroundLabels.ts';
import { RankedBarChart } from './RankedBarChart.tsx';
import { StackedBarChart } from './StackedBarChart.tsx';

/** Above it, the axis counts hours. */
const MAX_MINUTE_AXIS_VALUE = 120;

interface ChartProps {
  groups: TurnaroundGroup[];
  /** True for locations or radiologists, false for days. */
  isRanking: boolean;
}

function describeChart(
  title: string,
  groups: TurnaroundGroup[],
  formatValue: (group: TurnaroundGroup) => string | number,
): string {
  const entries = groups
    .filter((group) => group.finalizedCount > 0)
    .map((group) => `${group.name}: ${formatValue(group)}`);
  return `${title}. ${entries.join(', ')}`;
}

export function VolumeChart({ groups, isRanking }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const Chart = isRanking ? RankedBarChart : StackedBarChart;
  const title = t('dashboard.volume');
  return (
    <>
      <LegendItem label={title} color={theme.fills.accent} />
      <Chart
        description={describeChart(
          title,
          groups,
          (group) => group.finalizedCount,
        )}
        bars={groups.map(({ name, finalizedCount }) => ({
          label: name,
          valueLabel: String(finalizedCount),
          values: [finalizedCount],
        }))}
        colors={[theme.fills.accent]}
        tickUnit={1}
        formatTick={String}
      />
    </>
  );
}

export function TurnaroundChart({ groups, isRanking }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const Chart = isRanking ? RankedBarChart : StackedBarChart;
  const title = t('dashboard.medianTurnaround');
  const countsHours = groups.some(
    (group) => (group.p90TurnaroundMinutes ?? 0) > MAX_MINUTE_AXIS_VALUE,
  );
  return (
    <>
      <Row wraps gap="md">
        <LegendItem label={title} color={theme.fills.info} />
        <LegendItem
          label={t('dashboard.p90Turnaround')}
          color={theme.borderStrong}
        />
      </Row>
      <Chart
        description={describeChart(title, groups, (group) =>
          formatTurnaround(group.medianTurnaroundMinutes),
        )}
        bars={groups.map((group) => {
          const median = group.medianTurnaroundMinutes ?? 0;
          return {
            label: group.name,
            valueLabel: formatTurnaround(group.medianTurnaroundMinutes),
            values: [median, (group.p90TurnaroundMinutes ?? 0) - median],
          };
        })}
        colors={[theme.fills.info, theme.borderStrong]}
        tickUnit={countsHours ? 60 : 5}
        formatTick={(minutes) =>
          countsHours
            ? t('duration.hours', { hours: minutes / 60 })
            : t('duration.minutes', { minutes })
        }
      />
    </>
  );
}

function LegendItem({
  label,
  color,
}: Record<'label' | 'color', string>): ReactNode {
  return (
    <Row>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="label">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
