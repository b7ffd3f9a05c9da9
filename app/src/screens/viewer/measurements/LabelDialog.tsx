import {
  measurementLabelSchema,
  type Measurement,
} from '@sagitta/core/measurements/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { useMeasurementActions } from '../../../services/measurementService.ts';

export function LabelDialog({
  measurement,
  onDismiss,
}: {
  measurement: Measurement;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { saveMeasurement } = useMeasurementActions();
  const form = useZodForm(measurementLabelSchema, { label: measurement.label });
  const submitForm = form.handleSubmit(({ label }) => {
    saveMeasurement({ ...measurement, label });
    onDismiss();
  });
  return (
    <Dialog title={t('viewer.measurements.editLabel')} onDismiss={onDismiss}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('viewer.measurements.label')}
        placeholder={t('viewer.measurements.labelExample')}
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('common.save')} onPress={() => void submitForm()} />
    </Dialog>
  );
}
