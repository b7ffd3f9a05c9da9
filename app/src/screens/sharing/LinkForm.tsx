import type { Case } from '@sagitta/core/cases/schemas.ts';
import {
  DEFAULT_LINK_HOURS,
  MAX_LINK_HOURS,
} from '@sagitta/core/sharing/rules.ts';
import {
  newShareLinkSchema,
  type CreatedShareLink,
} from '@sagitta/core/sharing/schemas.ts';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Field } from '../../components/fields/Field.tsx';
import { FilterTabs } from '../../components/FilterTabs.tsx';
import {
  FormCheckbox,
  FormTextField,
} from '../../components/forms/FormFields.tsx';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import type { Option } from '../../components/OptionSheet.tsx';
import { Text } from '../../components/Text.tsx';
import { useCreateLinkMutation } from '../../services/sharingService.ts';
import { formatSeriesNames } from './formatSeriesNames.ts';

type ExpiryChoice = number | 'custom';

const PRESET_HOURS = [1, DEFAULT_LINK_HOURS, MAX_LINK_HOURS];

interface LinkFormProps {
  caseDetail: Case;
  onCreated: (link: CreatedShareLink) => void;
}

export function LinkForm({ caseDetail, onCreated }: LinkFormProps): ReactNode {
  const { t } = useTranslation();
  const [expiryChoice, setExpiryChoice] =
    useState<ExpiryChoice>(DEFAULT_LINK_HOURS);
  const createMutation = useCreateLinkMutation();
  const form = useZodForm(newShareLinkSchema, {
    caseId: caseDetail.id,
    expiresInHours: String(DEFAULT_LINK_HOURS),
    includeReport: false,
    includeIdentifyingSeries: false,
    hasPin: false,
  });
  const [includeReport, includeIdentifyingSeries] = useWatch({
    control: form.control,
    name: ['includeReport', 'includeIdentifyingSeries'],
  });
  const showsName = includeReport && caseDetail.status === 'final';
  const identifyingSeries = caseDetail.series.filter(
    ({ mayShowIdentifiers }) => mayShowIdentifiers,
  );
  const omissionKey = includeReport ? 'untilFinal' : 'withheld';
  const submitForm = useSubmit(form, async (body) =>
    onCreated(await createMutation.mutateAsync({ body })),
  );
  const expiryOptions: Option<ExpiryChoice>[] = [
    ...PRESET_HOURS.map((hours) => ({
      value: hours,
      label:
        hours > 24
          ? t('sharing.form.days', { count: hours / 24 })
          : t('sharing.form.hours', { count: hours }),
    })),
    { value: 'custom', label: t('sharing.form.custom') },
  ];

  function selectExpiry(choice: ExpiryChoice): void {
    setExpiryChoice(choice);
    if (choice !== 'custom') {
      form.setValue('expiresInHours', String(choice), { shouldValidate: true });
    }
  }

  return (
    <Card title={t('sharing.form.title')}>
      <Field label={t('sharing.form.expiry')}>
        <FilterTabs
          wraps
          label={t('sharing.form.expiry')}
          options={expiryOptions}
          value={expiryChoice}
          onChange={selectExpiry}
        />
      </Field>
      {expiryChoice === 'custom' && (
        <FormTextField
          control={form.control}
          name="expiresInHours"
          label={t('sharing.form.customHours', { max: MAX_LINK_HOURS })}
          inputMode="numeric"
        />
      )}
      <FormCheckbox
        control={form.control}
        name="includeReport"
        label={t('sharing.form.includeReport')}
        caption={t(
          caseDetail.status === 'final'
            ? 'sharing.form.reportReady'
            : 'sharing.form.reportPending',
        )}
      />
      {!showsName && identifyingSeries.length > 0 && (
        <FormCheckbox
          control={form.control}
          name="includeIdentifyingSeries"
          label={t('sharing.form.includeIdentifyingSeries')}
          caption={t(
            `sharing.form.identifyingSeries.${includeIdentifyingSeries ? 'included' : omissionKey}`,
            {
              names: formatSeriesNames(
                identifyingSeries,
                caseDetail.series.length,
              ),
            },
          )}
        />
      )}
      <FormCheckbox
        control={form.control}
        name="hasPin"
        label={t('sharing.form.hasPin')}
        caption={t('sharing.form.pinHint')}
      />
      <Button
        icon={Link}
        label={t('sharing.form.submit')}
        isBusy={createMutation.isPending}
        onPress={submitForm}
      />
      <Text variant="caption" color="secondary">
        {t('sharing.form.initialsOnly')}
      </Text>
    </Card>
  );
}
