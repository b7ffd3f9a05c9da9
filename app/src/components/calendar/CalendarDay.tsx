import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';
import { useTheme, type TextColor } from '../../constants/theme.ts';
import { radii } from '../../constants/tokens.ts';
import { formatLongDate } from '../../utils/dateFormats.ts';

interface CalendarDayProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isBusy: boolean;
  isMuted: boolean;
  onPress: () => void;
}

function getTextColor(props: CalendarDayProps): TextColor {
  if (props.isSelected) return 'onAccent';
  if (props.isToday) return 'accent';
  return props.isMuted ? 'muted' : 'primary';
}

export function CalendarDay(props: CalendarDayProps): ReactNode {
  const { date, isSelected, isToday, isBusy, onPress } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const dateText = formatLongDate(date);
  const selectedStyle = { backgroundColor: theme.fills.accent };
  const dotColor = theme.text[isSelected ? 'onAccent' : 'accent'];
  return (
    <Touchable
      aria-label={
        isBusy ? t('appointments.busyDate', { date: dateText }) : dateText
      }
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      haptic="selection"
      onPress={onPress}
      hoverStyle={isSelected ? selectedStyle : undefined}
      style={[
        styles.cell,
        isToday && { borderWidth: 1, borderColor: theme.fills.accent },
        isSelected && selectedStyle,
      ]}>
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={getTextColor(props)}>
        {Number(date.slice(-2))}
      </Text>
      {isBusy && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexBasis: `${100 / 7}%`,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 45,
    borderRadius: radii.md,
  },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: radii.full,
  },
});
