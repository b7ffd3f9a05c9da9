import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '@sagitta/core/auth/schemas.ts';
import { PRIORITIES } from '@sagitta/core/cases/schemas.ts';
import { CURRENCY_CODES } from '@sagitta/core/tenants/currencies.ts';
import {
  tenantSettingsSchema,
  type Tenant,
} from '@sagitta/core/tenants/schemas.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import Hospital from 'lucide-react-native/icons/hospital';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Languages from 'lucide-react-native/icons/languages';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Card } from '../../components/Card.tsx';
import { ColumnPair } from '../../components/ColumnPair.tsx';
import {
  FormCheckbox,
  FormSelectField,
  FormTextField,
} from '../../components/forms/FormFields.tsx';
import {
  FormScreen,
  PendingFormScreen,
} from '../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { Column, Row } from '../../components/Layout.tsx';
import type { Option } from '../../components/OptionSheet.tsx';
import { Text } from '../../components/Text.tsx';
import {
  fetchTenant,
  useUpdateTenantMutation,
} from '../../services/adminService.ts';
import { useTenantQuery } from '../../services/tenantService.ts';
import { LANGUAGE_NAMES } from '../../store/preferencesStore.ts';
import { getLocale } from '../../utils/dateFormats.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { describeFields } from './fieldLabels.ts';

function listCurrencyOptions(locale: string): Option<string>[] {
  return CURRENCY_CODES.map((currency) => {
    // Hermes has no Intl.DisplayNames, so the name is cut out of "1 euro".
    const name = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
    })
      .format(1)
      .replace(/^1\s/, '');
    return { value: currency, label: `${currency} – ${name}` };
  });
}

function buildFormValues(tenant: Tenant): z.input<typeof tenantSettingsSchema> {
  return {
    name: tenant.name,
    currency: tenant.currency,
    reportLanguage: tenant.reportLanguage,
    pendingThresholdHours: `${tenant.pendingThresholdHours}`,
    statTargetMinutes: `${tenant.statTargetMinutes}`,
    urgentTargetMinutes: `${tenant.urgentTargetMinutes}`,
    routineTargetMinutes: `${tenant.routineTargetMinutes}`,
    isAutoAllocationEnabled: tenant.isAutoAllocationEnabled,
  };
}

export function TenantSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const tenantQuery = useTenantQuery();
  return tenantQuery.data ? (
    <TenantSettingsForm tenant={tenantQuery.data} />
  ) : (
    <PendingFormScreen
      title={t('admin.settings.title')}
      icon={SlidersHorizontal}
      query={tenantQuery}
    />
  );
}

function TenantSettingsForm({ tenant }: { tenant: Tenant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = getLocale();
  const currencyOptions = useMemo(() => listCurrencyOptions(locale), [locale]);
  const updateMutation = useUpdateTenantMutation();
  const form = useZodForm(tenantSettingsSchema, buildFormValues(tenant));
  const { control } = form;
  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: tenant,
    buildFormValues,
    describeValues: describeFields,
    updateRecord: (values, { revision }) =>
      updateMutation.mutateAsync({ body: { ...values, revision } }),
    fetchRecord: fetchTenant,
    onSaved() {
      showSuccessToast(t('admin.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t('admin.settings.title')}
      icon={SlidersHorizontal}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="name"
        label={t('admin.settings.name')}
        icon={Hospital}
        autoCapitalize="words"
      />
      <ColumnPair>
        <FormSelectField
          control={control}
          name="currency"
          label={t('admin.fields.currency')}
          hint={t('admin.settings.currencyHint')}
          icon={Banknote}
          options={currencyOptions}
        />
        <FormSelectField
          control={control}
          name="reportLanguage"
          label={t('admin.fields.reportLanguage')}
          hint={t('admin.settings.reportLanguageHint')}
          icon={Languages}
          options={LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
        />
      </ColumnPair>
      <Card title={t('admin.settings.deadlines')}>
        <Text variant="caption" color="secondary">
          {t('worklist.targetHint')}
        </Text>
        <Row wraps gap="md" align="flex-start">
          {PRIORITIES.map((priority) => (
            <Column key={priority} basis={170}>
              <FormTextField
                control={control}
                name={`${priority}TargetMinutes`}
                label={t(`admin.fields.${priority}TargetMinutes`)}
                icon={Timer}
                inputMode="numeric"
              />
            </Column>
          ))}
        </Row>
        <FormTextField
          control={control}
          name="pendingThresholdHours"
          label={t('admin.fields.pendingThresholdHours')}
          hint={t('admin.settings.thresholdHint')}
          icon={Hourglass}
          inputMode="numeric"
        />
      </Card>
      <FormCheckbox
        isSwitch
        control={control}
        name="isAutoAllocationEnabled"
        label={t('admin.fields.isAutoAllocationEnabled')}
        caption={t('worklist.autoAllocationHint')}
      />
      {conflictDialog}
    </FormScreen>
  );
}
