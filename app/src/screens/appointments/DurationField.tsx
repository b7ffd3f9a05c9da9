import {
  bookingSchema,
  type Booking,
  type BookingFormValues,
} from '@sagitta/core/appointments/schemas.ts';
import { getSlotEnd } from '@sagitta/core/appointments/slots.ts';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import { TextField } from '../../components/fields/TextField.tsx';
import { FilterTabs } from '../../components/FilterTabs.tsx';
import { useFormField } from '../../components/forms/useFormField.ts';
import { Column } from '../../components/Layout.tsx';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { formatTimeFrom } from './appointmentLabels.ts';

const COMMON_DURATIONS = ['10', '15', '20', '30', '45', '60'];

const slotSchema = bookingSchema.pick({ start: true, durationMin: true });

interface DurationFieldProps {
  control: Control<BookingFormValues, unknown, Booking>;
  timeZone: string;
}

export function DurationField({
  control,
  timeZone,
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { field, error } = useFormField({ control, name: 'durationMin' });
  const { ref, value, onChange } = field;
  const slot = slotSchema.safeParse(useWatch({ control })).data;
  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label={t('appointments.duration')}
        icon={Timer}
        inputMode="numeric"
        selectTextOnFocus
        value={String(value)}
        onChangeText={onChange}
        error={error}
        hint={
          slot &&
          t('appointments.endsAt', {
            time: formatTimeFrom(slot.start, getSlotEnd(slot), timeZone),
          })
        }
      />
      <FilterTabs
        wraps
        label={t('appointments.commonLengths')}
        options={COMMON_DURATIONS.map((label) => ({ value: label, label }))}
        value={value}
        onChange={onChange}
      />
      {slot && Date.parse(getSlotEnd(slot)) < currentTime && (
        <Callout tone="info" message={t('appointments.inPast')} />
      )}
    </Column>
  );
}
