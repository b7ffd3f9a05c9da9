import {
  offDutyTimeSchema,
  type Availability,
} from '@sagitta/core/allocation/schemas.ts';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Callout } from '../../../components/Callout.tsx';
import { FormDateTimeField } from '../../../components/fields/DateTimeField.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { Sheet } from '../../../components/Sheet.tsx';
import { useAvailabilityMutation } from '../../../services/allocationService.ts';
import { getDeviceTimezone } from '../../../utils/getDeviceTimezone.ts';
import { formatAvailability } from './availabilityLabels.ts';

interface AvailabilitySheetProps {
  title: string;
  reader: Availability & { userId: string };
  onDismiss: () => void;
}

export function AvailabilitySheet({
  title,
  reader,
  onDismiss,
}: AvailabilitySheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useAvailabilityMutation();
  const params = { id: reader.userId };
  const form = useZodForm(offDutyTimeSchema, {
    offDutyAt:
      reader.offDutyAt ?? dayjs().add(1, 'hour').startOf('hour').toISOString(),
  });
  const { isSubmitting } = form.formState;
  const submitForm = useSubmit(form, async ({ offDutyAt }) => {
    await mutation.mutateAsync({
      params,
      body: { isAvailable: true, offDutyAt },
    });
    onDismiss();
  });

  function setAvailability(isAvailable: boolean): void {
    mutation.mutate(
      { params, body: { isAvailable } },
      { onSuccess: onDismiss },
    );
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Callout
        tone={reader.isAvailable ? 'success' : 'neutral'}
        title={formatAvailability(reader)}
        message={t('availability.effect')}
      />
      <Button
        label={t(
          reader.isAvailable ? 'availability.endNow' : 'availability.start',
        )}
        isBusy={mutation.isPending && !isSubmitting}
        onPress={() => setAvailability(!reader.isAvailable)}
      />
      {reader.isAvailable && (
        <>
          <FormDateTimeField
            control={form.control}
            name="offDutyAt"
            timeZone={getDeviceTimezone()}
          />
          <Button
            variant="secondary"
            label={t('availability.endLater')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
          {reader.offDutyAt !== null && (
            <Button
              isCompact
              variant="text"
              label={t('availability.stay')}
              onPress={() => setAvailability(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
