import {
  addDays,
  getMonthStart,
  listMonthWeeks,
  listWeekDates,
} from '@sagitta/core/time/calendarDates.ts';
import { getCalendars } from 'expo-localization';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../Card.tsx';
import { IconButton } from '../IconButton.tsx';
import { Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/tokens.ts';
import { formatTimestamp } from '../../utils/dateFormats.ts';
import { CalendarDay } from './CalendarDay.tsx';

/** 0 is Sunday, which expo-localization numbers 1. */
const FIRST_WEEKDAY = (getCalendars()[0]?.firstWeekday ?? 2) - 1;

export interface CalendarProps {
  date: string;
  today: string;
  /** Marked with a dot. */
  busyDates?: string[];
  /** Shows one week until the month's name is pressed. */
  isCollapsible?: boolean;
  onSelect: (date: string) => void;
  /** Called with the first day of the month in view. */
  onMonthChange?: (monthStart: string) => void;
}

export function Calendar({
  date,
  today,
  busyDates,
  isCollapsible,
  onSelect,
  onMonthChange,
}: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  // Paging leaves the selection alone, and a new selection ends the paging.
  const [paging, setPaging] = useState({ date, visibleDate: date });
  if (paging.date !== date) setPaging({ date, visibleDate: date });
  const { visibleDate } = paging;
  const monthStart = getMonthStart(visibleDate);
  useEffect(() => onMonthChange?.(monthStart), [monthStart, onMonthChange]);

  const period = isCollapsible && !isExpanded ? 'week' : 'month';
  const week = listWeekDates(visibleDate, FIRST_WEEKDAY);
  const weeks =
    period === 'week' ? [week] : listMonthWeeks(visibleDate, FIRST_WEEKDAY);
  const movePage = (step: number): void =>
    setPaging({
      date,
      visibleDate:
        period === 'week'
          ? addDays(visibleDate, step * 7)
          : getMonthStart(visibleDate, step),
    });
  const ExpandIcon = isExpanded ? ChevronUp : ChevronDown;
  const monthName = (
    <Text variant="heading" aria-live="polite" style={styles.monthText}>
      {formatTimestamp(visibleDate, {
        month: 'long',
        year: 'numeric',
        timeZone: 'UTC',
      })}
    </Text>
  );

  return (
    <Card
      role="group"
      aria-label={t('appointments.calendar')}
      style={styles.card}>
      <Row style={styles.row}>
        {isCollapsible ? (
          <Touchable
            aria-expanded={isExpanded}
            style={styles.monthName}
            onPress={() => setIsExpanded(!isExpanded)}>
            {monthName}
            <ExpandIcon size={18} color={theme.text.accent} />
          </Touchable>
        ) : (
          <Row style={styles.monthName}>{monthName}</Row>
        )}
        <IconButton
          isPlain
          icon={ChevronLeft}
          label={t(`appointments.previous.${period}`)}
          onPress={() => movePage(-1)}
        />
        <IconButton
          isPlain
          icon={ChevronRight}
          label={t(`appointments.next.${period}`)}
          onPress={() => movePage(1)}
        />
      </Row>
      <Row aria-hidden style={styles.row}>
        {week.map((day) => (
          <Text
            key={day}
            variant="small"
            color="muted"
            align="center"
            style={styles.weekday}>
            {formatTimestamp(day, { weekday: 'short', timeZone: 'UTC' })}
          </Text>
        ))}
      </Row>
      {weeks.map((days) => (
        <Row key={days[0]} style={styles.row}>
          {days.map((day) => (
            <CalendarDay
              key={day}
              date={day}
              isSelected={day === date}
              isToday={day === today}
              isBusy={busyDates?.includes(day) ?? false}
              isMuted={period === 'month' && getMonthStart(day) !== monthStart}
              onPress={() => {
                setIsExpanded(false);
                setPaging({ date, visibleDate: day });
                onSelect(day);
              }}
            />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: spacing.sm, paddingTop: spacing.xs },
  row: { gap: 0 },
  // Polish month names are lower case.
  monthText: { textTransform: 'capitalize' },
  monthName: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  weekday: { flex: 1 },
});
