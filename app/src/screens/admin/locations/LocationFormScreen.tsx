import { useNavigation } from '@react-navigation/native';
import {
  locationFieldsSchema,
  type Location,
} from '@sagitta/core/tenants/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ColumnPair } from '../../../components/ColumnPair.tsx';
import { FormPhoneField } from '../../../components/fields/PhoneField.tsx';
import {
  FormCountryField,
  FormTimezoneField,
} from '../../../components/fields/RegionFields.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import {
  FormScreen,
  PendingFormScreen,
} from '../../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import type { ScreenProps } from '../../../navigation/types.ts';
import {
  fetchLocation,
  useCreateLocationMutation,
  useUpdateLocationMutation,
} from '../../../services/adminService.ts';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { suggestTimezone } from '../../../utils/regions.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { describeFields } from '../fieldLabels.ts';
import { FormLogoField } from './FormLogoField.tsx';

function buildFormValues(
  location?: Partial<Location>,
): z.input<typeof locationFieldsSchema> {
  return {
    name: location?.name ?? '',
    country: location?.country ?? '',
    timezone: location?.timezone ?? '',
    address: location?.address ?? '',
    afterHoursPhone: formatPhoneNumber(location?.afterHoursPhone ?? ''),
    mrnPrefix: location?.mrnPrefix ?? '',
    logoId: location?.logoId ?? null,
  };
}

/** A new location starts in the country that all others share. */
function suggestRegion(locations: Location[]): Partial<Location> {
  const [country, ...otherCountries] = new Set(
    locations.map((location) => location.country),
  );
  return country && otherCountries.length === 0
    ? { country, timezone: suggestTimezone(country) }
    : {};
}

export function LocationFormScreen({
  route,
}: ScreenProps<'LocationForm'>): ReactNode {
  const { t } = useTranslation();
  const locationId = route.params?.locationId;
  const locationsQuery = useLocationsQuery();
  const locations = locationsQuery.data?.items;
  const location = locations?.find(({ id }) => id === locationId);
  return !locations || (locationId && !location) ? (
    <PendingFormScreen
      title={t('caseFields.location')}
      icon={Building}
      query={locationsQuery}
      isRecordMissing={locationsQuery.isSuccess}
    />
  ) : (
    <LocationForm key={locationId} location={location} locations={locations} />
  );
}

function LocationForm({
  location,
  locations,
}: {
  location?: Location;
  locations: Location[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMutation = useCreateLocationMutation();
  const updateMutation = useUpdateLocationMutation();
  const form = useZodForm(
    locationFieldsSchema,
    buildFormValues(location ?? suggestRegion(locations)),
  );
  const { control } = form;
  const country = useWatch({ control, name: 'country' });
  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: location,
    buildFormValues,
    describeValues: describeFields,
    createRecord: (values, id) =>
      createMutation.mutateAsync({ body: { ...values, id } }),
    updateRecord: (values, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...values, revision },
      }),
    fetchRecord: fetchLocation,
    onSaved() {
      showSuccessToast(t('admin.locations.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={location?.name ?? t('admin.locations.new')}
      icon={Building}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="name"
        label={t('admin.locations.name')}
        icon={Building}
        autoCapitalize="words"
      />
      <ColumnPair>
        <FormCountryField control={control} />
        <FormTimezoneField control={control} />
      </ColumnPair>
      <FormTextField
        control={control}
        name="address"
        label={t('admin.fields.address')}
        multiline
      />
      <ColumnPair>
        <FormPhoneField
          control={control}
          name="afterHoursPhone"
          label={t('admin.fields.afterHoursPhone')}
          hint={t('admin.locations.phoneHint')}
          country={country || null}
        />
        <FormTextField
          control={control}
          name="mrnPrefix"
          label={t('admin.fields.mrnPrefix')}
          hint={t('admin.locations.mrnPrefixHint')}
          icon={Hash}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ColumnPair>
      <FormLogoField control={control} name="logoId" />
      {conflictDialog}
    </FormScreen>
  );
}
