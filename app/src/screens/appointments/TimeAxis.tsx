import type { DayLayout } from '@sagitta/core/appointments/dayLayout.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { formatUnambiguousTime } from '../../utils/zoneLabels.ts';

export const TIME_AXIS_WIDTH = 68;

interface TimeAxisProps {
  layout: DayLayout;
  timeZone: string;
}

/** A label and a line for every half hour, behind the columns. */
export function TimeAxis({ layout, timeZone }: TimeAxisProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      {layout.ticks.map((tick, index) => (
        <View key={tick} style={[styles.tick, { top: layout.getOffset(tick) }]}>
          <Text
            variant="small"
            color={index % 2 === 0 ? 'primary' : 'muted'}
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.label}>
            {formatUnambiguousTime(tick, timeZone)}
          </Text>
          <View style={[styles.line, { backgroundColor: theme.border }]} />
        </View>
      ))}
    </View>
  );
}

export function NowLine({
  layout,
  timeZone,
  time,
}: TimeAxisProps & { time: number }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().fills.error;
  return (
    <View
      role="img"
      aria-label={t('appointments.now', {
        time: formatUnambiguousTime(time, timeZone),
      })}
      style={[
        styles.nowLine,
        styles.inert,
        { top: layout.getOffset(time), backgroundColor },
      ]}>
      <View style={[styles.nowDot, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  tick: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  label: { width: TIME_AXIS_WIDTH, marginTop: -8, paddingRight: spacing.sm },
  line: { flex: 1, height: 1 },
  nowLine: { position: 'absolute', left: TIME_AXIS_WIDTH, right: 0, height: 1 },
  nowDot: { top: -4, left: -4, width: 9, height: 9, borderRadius: radii.full },
});
