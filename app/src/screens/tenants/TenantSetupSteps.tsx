import {
  locationFieldsSchema,
  newTenantSchema,
} from '@sagitta/core/tenants/schemas.ts';
import { randomUUID } from 'expo-crypto';
import Building from 'lucide-react-native/icons/building';
import Hospital from 'lucide-react-native/icons/hospital';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import {
  FormCountryField,
  FormTimezoneField,
} from '../../components/fields/RegionFields.tsx';
import { FormCardChoice } from '../../components/forms/FormCardChoice.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { Column } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useBackButton } from '../../services/platform/useBackButton';
import { useCreateTenantMutation } from '../../services/tenantService.ts';
import { getDeviceTimezone } from '../../utils/getDeviceTimezone.ts';
import { findTimezoneCountry, suggestTimezone } from '../../utils/regions.ts';
import { ROLE_ICONS } from '../admin/accessLabels.ts';
import { ProgressDots } from './ProgressDots.tsx';

const STEPS = [
  'name',
  'location',
  'country',
  'timezone',
  'canSignReports',
] as const;

const answersSchema = locationFieldsSchema
  .pick({ country: true, timezone: true })
  .extend({
    name: newTenantSchema.shape.name,
    location: locationFieldsSchema.shape.name,
    canSignReports: newTenantSchema.shape.canSignReports,
  });

interface TenantSetupStepsProps {
  onCancel: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
}

/** Creates a tenant with one question per step, and switches to it. */
export function TenantSetupSteps({
  onCancel,
  onDirtyChange,
}: TenantSetupStepsProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const [deviceCountry] = useState(() =>
    findTimezoneCountry(getDeviceTimezone()),
  );
  const [stepIndex, setStepIndex] = useState(0);
  const createMutation = useCreateTenantMutation();
  const form = useZodForm(answersSchema, {
    name: '',
    location: '',
    country: deviceCountry,
    timezone: suggestTimezone(deviceCountry),
    canSignReports: false,
  });
  const { control, formState } = form;
  const { isDirty } = formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  const submitForm = useSubmit(
    form,
    ({ location: name, country, timezone, ...fields }) =>
      createMutation.mutateAsync({
        body: { ...fields, id, location: { name, country, timezone } },
      }),
  );
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const leaveStep =
    stepIndex > 0 ? (): void => setStepIndex(stepIndex - 1) : onCancel;
  useBackButton(leaveStep);

  async function completeStep(): Promise<void> {
    if (isLastStep) submitForm();
    else if (await form.trigger(step, { shouldFocus: true }))
      setStepIndex(stepIndex + 1);
  }

  // Until the first submit, the form doesn't revalidate a corrected answer by itself.
  useEffect(
    () =>
      form.subscribe({
        name: step,
        formState: { values: true },
        callback: ({ type }) => type === 'change' && form.clearErrors(),
      }),
    [form, step],
  );
  // The server can refuse an earlier answer, such as a time zone that it doesn't know.
  const invalidIndex = STEPS.findIndex((name) => formState.errors[name]);
  if (invalidIndex >= 0 && invalidIndex < stepIndex) setStepIndex(invalidIndex);

  const textProps = {
    control,
    autoFocus: true,
    autoCapitalize: 'words',
    enterKeyHint: 'next',
    onSubmitEditing: () => void completeStep(),
  } as const;
  const fields = {
    name: (
      <FormTextField
        name="name"
        label={t('admin.settings.name')}
        icon={Hospital}
        {...textProps}
      />
    ),
    location: (
      <FormTextField
        name="location"
        label={t('admin.locations.name')}
        icon={Building}
        {...textProps}
      />
    ),
    country: <FormCountryField control={control} />,
    timezone: <FormTimezoneField control={control} />,
    canSignReports: (
      <FormCardChoice
        control={control}
        name="canSignReports"
        label={t('tenants.setup.canSignReports.question')}
        options={(['admin', 'radiologist'] as const).map((role) => ({
          value: role === 'radiologist',
          icon: ROLE_ICONS[role],
          label: t(`tenants.setup.canSignReports.${role}`),
          caption: t(`tenants.setup.canSignReports.${role}Caption`),
        }))}
      />
    ),
  };

  return (
    <Column gap="xl">
      <ProgressDots stepIndex={stepIndex} stepCount={STEPS.length} />
      <Column key={step} gap="lg" style={styles.step}>
        <Column gap="xs" aria-live="polite">
          <Text role="heading" aria-level={2} variant="heading" align="center">
            {t(`tenants.setup.${step}.question`)}
          </Text>
          <Text color="secondary" align="center">
            {t(`tenants.setup.${step}.hint`)}
          </Text>
        </Column>
        {fields[step]}
      </Column>
      <Column gap="sm">
        <Button
          label={t(isLastStep ? 'tenants.setup.finish' : 'common.continue')}
          isBusy={formState.isSubmitting}
          onPress={() => void completeStep()}
        />
        <Button
          isCompact
          variant="text"
          label={t(stepIndex > 0 ? 'tenants.setup.previous' : 'common.cancel')}
          onPress={leaveStep}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the buttons in one position from step to step.
  step: { minHeight: 184 },
});
