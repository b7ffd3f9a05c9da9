import { parseTypedTime } from '@sagitta/core/text/typedTimes.ts';
import { calendarDateSchema } from '@sagitta/core/time/calendarDates.ts';
import { getWallClock } from '@sagitta/core/time/zonedTime.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceTimezone } from '../../utils/getDeviceTimezone.ts';
import { Calendar } from '../calendar/Calendar.tsx';
import { Dialog } from '../Dialog.tsx';
import { DateField } from './DateField.tsx';
import { MaskedField, type DigitFormat } from './MaskedField.tsx';
import {
  formatTimeOfDay,
  PART_ICONS,
  type WallClockFieldProps,
} from './wallClockParts.ts';

/** The mask turns `930` into `93:0`, `230p` into `23:0p`, and `2 pm` into `02:pm`. */
function removeMisplacedColon(text: string): string {
  return text.replace(
    /^([3-9]\d|(?:1[3-9]|2\d)(?=:\d[ap])|\d\d(?=:[ap])):/i,
    '$1',
  );
}

const TIME_FORMAT: DigitFormat = {
  groupLengths: [2, 2],
  separator: ':',
  formatValue: (time) =>
    parseTypedTime(time) === time ? formatTimeOfDay(time) : time,
  parseText: (text) => parseTypedTime(removeMisplacedColon(text)),
};

/** A date or a time of day, typed. The browser's own inputs would follow its language instead of the app's. */
export function WallClockField({
  part,
  ...field
}: WallClockFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  if (part === 'time') {
    return (
      <MaskedField
        {...field}
        icon={PART_ICONS.time}
        placeholder={t('dateTime.timeOrder')}
        format={TIME_FORMAT}
      />
    );
  }
  const today = getWallClock(
    new Date().toISOString(),
    getDeviceTimezone(),
  ).date;
  return (
    <>
      <DateField
        {...field}
        icon={undefined}
        hint={undefined}
        button={{
          icon: PART_ICONS.date,
          label: t('appointments.calendar'),
          onPress: () => setIsCalendarOpen(true),
        }}
      />
      {isCalendarOpen && (
        <Dialog title={field.label} onDismiss={() => setIsCalendarOpen(false)}>
          <Calendar
            date={calendarDateSchema.safeParse(field.value).data ?? today}
            today={today}
            onSelect={(date) => {
              setIsCalendarOpen(false);
              field.onChange(date);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
