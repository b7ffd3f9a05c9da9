import {
  doctorFieldsSchema,
  type Doctor,
  type DoctorFields,
} from '@sagitta/core/doctors/schemas.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Link from 'lucide-react-native/icons/link';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColumnPair } from '../../components/ColumnPair.tsx';
import { FormPhoneField } from '../../components/fields/PhoneField.tsx';
import {
  FormChecklistField,
  FormSelectField,
  FormTextField,
} from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import type { ScreenHeaderProps } from '../../components/screen/ScreenHeader.tsx';
import { useMembershipsQuery } from '../../services/adminService.ts';
import {
  fetchDoctor,
  useCreateDoctorMutation,
  useUpdateDoctorMutation,
} from '../../services/doctorService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { RemoveDoctorButton, RestoreDoctorNotice } from './DoctorArchiving.tsx';
import { useLocationNames } from '../../utils/useLocationNames.ts';

interface DoctorEditorProps {
  header: ScreenHeaderProps;
  doctor: Doctor | undefined;
  locations: Location[];
  /** Checked at first for a new doctor. */
  newLocationIds: string[];
  onDone: () => void;
}

function buildDoctorValues(doctor: Partial<Doctor>): DoctorFields {
  const { name = '', specialty = '', locationIds = [], userId = null } = doctor;
  const phone = doctor.phone ? formatPhoneNumber(doctor.phone) : '';
  return { name, specialty, phone, locationIds, userId };
}

export function DoctorEditor({
  header,
  doctor,
  locations,
  newLocationIds,
  onDone,
}: DoctorEditorProps): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateDoctorMutation();
  const updateMutation = useUpdateDoctorMutation();
  const formatLocationNames = useLocationNames();
  const members = useMembershipsQuery().data ?? [];
  const form = useZodForm(
    doctorFieldsSchema,
    buildDoctorValues(doctor ?? { locationIds: newLocationIds }),
  );
  const { control } = form;
  const locationIds = useWatch({ control, name: 'locationIds' });
  const [country, otherCountry] = new Set(
    locations
      .filter(({ id }) => locationIds.includes(id))
      .map((location) => location.country),
  );
  const userOptions = [
    { value: null, label: t('doctors.noUser') },
    ...members
      .filter(({ active, userId }) => active || userId === doctor?.userId)
      .map(({ userId, displayName, email }) => ({
        value: userId,
        label: displayName,
        caption: email,
      })),
  ];

  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: doctor,
    buildFormValues: buildDoctorValues,
    describeValues: (values) => ({
      name: { label: t('doctors.name'), value: values.name },
      specialty: { label: t('doctors.specialty'), value: values.specialty },
      phone: { label: t('doctors.phone'), value: values.phone },
      locationIds: {
        label: t('doctors.locations'),
        value: formatLocationNames(values.locationIds),
      },
      userId: {
        label: t('doctors.user'),
        value: userOptions.find(({ value }) => value === values.userId)?.label,
      },
    }),
    fetchRecord: fetchDoctor,
    createRecord: (fields, id) =>
      createMutation.mutateAsync({ body: { ...fields, id } }),
    updateRecord: (fields, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...fields, revision },
      }),
    onSaved() {
      showSuccessToast(t('doctors.saved'));
      onDone();
    },
  });

  return (
    <FormScreen
      {...header}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      {doctor?.isArchived && <RestoreDoctorNotice doctor={doctor} />}
      <FormTextField
        control={control}
        name="name"
        label={t('doctors.name')}
        icon={User}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ColumnPair>
        <FormTextField
          control={control}
          name="specialty"
          label={t('doctors.specialty')}
          icon={GraduationCap}
        />
        <FormPhoneField
          control={control}
          name="phone"
          label={t('doctors.phone')}
          country={otherCountry ? null : (country ?? null)}
        />
      </ColumnPair>
      <FormChecklistField
        control={control}
        name="locationIds"
        label={t('doctors.locations')}
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormSelectField
        control={control}
        name="userId"
        label={t('doctors.user')}
        hint={t('doctors.userHint')}
        icon={Link}
        options={userOptions}
      />
      {doctor && !doctor.isArchived && (
        <RemoveDoctorButton doctor={doctor} onRemoved={onDone} />
      )}
      {conflictDialog}
    </FormScreen>
  );
}
