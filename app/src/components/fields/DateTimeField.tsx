import { timestampSchema } from '@sagitta/core/api/fields.ts';
import { parseTypedTime } from '@sagitta/core/text/typedTimes.ts';
import { calendarDateSchema } from '@sagitta/core/time/calendarDates.ts';
import {
  getWallClock,
  listInstants,
  type WallClock,
} from '@sagitta/core/time/zonedTime.ts';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatLongDate } from '../../utils/dateFormats.ts';
import {
  describeForeignZone,
  formatTimeWithZone,
} from '../../utils/zoneLabels.ts';
import { FilterTabs } from '../FilterTabs.tsx';
import { useFormField, type FormFieldProps } from '../forms/useFormField.ts';
import { Column, Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { Field } from './Field.tsx';
import { WallClockField } from './WallClockField';

/** A single-line field can't contain it. */
const PART_SEPARATOR = '\n';

function isComplete({ date, time }: WallClock): boolean {
  return (
    calendarDateSchema.safeParse(date).success && parseTypedTime(time) === time
  );
}

function findInstants(wallClock: WallClock, timeZone: string): string[] {
  return isComplete(wallClock) ? listInstants(wallClock, timeZone) : [];
}

function readWallClock(value: string, timeZone: string): WallClock {
  if (timestampSchema.safeParse(value).success) {
    return getWallClock(value, timeZone);
  }
  const [date = '', time = ''] = value.split(PART_SEPARATOR);
  return { date, time };
}

/**
 * An instant, entered as the date and time in `timeZone`. While they name no
 * instant, the form holds both texts, which fail validation.
 */
export function FormDateTimeField<Values extends FieldValues, Output>({
  timeZone,
  ...binding
}: FormFieldProps<Values, Output> & { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { field, error: formError } = useFormField(binding);
  const value: string = field.value ?? '';
  const wallClock = readWallClock(value, timeZone);
  const instants = findInstants(wallClock, timeZone);
  const enteredRef = useRef<WallClock>(null);

  function enterWallClock(entered: WallClock): void {
    enteredRef.current = entered;
    field.onChange(
      findInstants(entered, timeZone)[0] ??
        entered.date + PART_SEPARATOR + entered.time,
    );
  }

  // 10:00 stays 10:00 when the user then picks a location in another zone.
  const reenterWallClock = useEffectEvent(() => {
    if (enteredRef.current) enterWallClock(enteredRef.current);
  });
  useEffect(() => reenterWallClock(), [timeZone]);

  function getError(): string | undefined {
    if (!isComplete(wallClock)) return formError && t('dateTime.incomplete');
    return instants.length === 0 ? t('dateTime.skipped') : formError;
  }
  const error = getError();
  // Spelled out, so that a swapped day and month are noticed.
  const note =
    error ??
    joinLabels(
      instants[0] && formatLongDate(wallClock.date),
      describeForeignZone(timeZone, instants[0]),
    );

  return (
    <Column gap="xs">
      <Row wraps gap="md" align="flex-start">
        {(['date', 'time'] as const).map((part) => (
          <Column key={part} basis={part === 'date' ? 190 : 150}>
            <WallClockField
              part={part}
              label={t(`dateTime.${part}`)}
              value={wallClock[part]}
              onChange={(text) =>
                enterWallClock({ ...wallClock, [part]: text })
              }
            />
          </Column>
        ))}
      </Row>
      {note !== '' && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'secondary'}>
          {note}
        </Text>
      )}
      {instants.length > 1 && (
        <Field label={t('dateTime.repeated')}>
          <FilterTabs
            wraps
            label={t('dateTime.repeated')}
            options={instants.map((instant, index) => ({
              value: instant,
              label: t(index === 0 ? 'dateTime.first' : 'dateTime.second', {
                time: formatTimeWithZone(instant, timeZone),
              }),
            }))}
            value={instants.findLast((instant) => instant <= value)}
            onChange={field.onChange}
          />
        </Field>
      )}
    </Column>
  );
}
