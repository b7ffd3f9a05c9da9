import type { TurnaroundGroup } from '@sagitta/core/dashboard/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { formatTurnaround } from '../turnaroundLabels.ts';
import { StackedBarChart } from './StackedBarChart.tsx';

/** Above it, the axis counts hours. */
const MAX_MINUTE_AXIS_VALUE = 120;

interface ChartProps {
  groups: TurnaroundGroup[];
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

export function VolumeChart({ groups }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const title = t('dashboard.volume');
  return (
    <>
      <LegendItem label={title} color={theme.fills.accent} />
      <StackedBarChart
        description={describeChart(
          title,
          groups,
          (group) => group.finalizedCount,
        )}
        bars={groups.map(({ name, finalizedCount }) => ({
          label: name,
          values: [finalizedCount],
        }))}
        colors={[theme.fills.accent]}
        tickUnit={1}
        formatTick={String}
      />
    </>
  );
}

export function TurnaroundChart({ groups }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const title = t('dashboard.median');
  const countsHours = groups.some(
    (group) => (group.p90TurnaroundMinutes ?? 0) > MAX_MINUTE_AXIS_VALUE,
  );
  return (
    <>
      <Row wraps gap="md">
        <LegendItem label={title} color={theme.fills.info} />
        <LegendItem label={t('dashboard.p90')} color={theme.borderStrong} />
      </Row>
      <StackedBarChart
        description={describeChart(title, groups, (group) =>
          formatTurnaround(group.medianTurnaroundMinutes),
        )}
        bars={groups.map((group) => {
          const median = group.medianTurnaroundMinutes ?? 0;
          return {
            label: group.name,
            values: [median, (group.p90TurnaroundMinutes ?? 0) - median],
          };
        })}
        colors={[theme.fills.info, theme.borderStrong]}
        tickUnit={countsHours ? 60 : 5}
        formatTick={(minutes) =>
          countsHours
            ? t('dashboard.hours', { hours: minutes / 60 })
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
