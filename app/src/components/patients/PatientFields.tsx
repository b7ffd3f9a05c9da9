import { SEXES } from '@sagitta/core/patients/schemas.ts';
import IdCard from 'lucide-react-native/icons/id-card';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocation } from '../../utils/useLocation.ts';
import { ColumnPair } from '../ColumnPair.tsx';
import { FormDateField } from '../fields/DateField.tsx';
import { FormPhoneField } from '../fields/PhoneField.tsx';
import {
  FormChoiceField,
  FormEmailField,
  FormTextField,
} from '../forms/FormFields.tsx';
import { Column } from '../Layout.tsx';
import {
  DuplicateWarning,
  type DuplicateWarningProps,
} from './DuplicateWarning.tsx';
import { MrnField } from './MrnField.tsx';
import type { PatientForm } from './patientForm.ts';

const NAME_INPUT_PROPS = {
  icon: User,
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

/** Name, birth date and sex, with a warning if such a patient exists. */
export function DemographicFields(props: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  const { control } = props.form;
  return (
    <Column gap="lg">
      <ColumnPair>
        <FormTextField
          control={control}
          name="firstName"
          label={t('patientFields.firstName')}
          {...NAME_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="lastName"
          label={t('patientFields.lastName')}
          hint={t('patients.lastNameHint')}
          {...NAME_INPUT_PROPS}
        />
      </ColumnPair>
      <FormDateField
        control={control}
        name="birthDate"
        label={t('patientFields.birthDate')}
      />
      <DuplicateWarning {...props} />
      <FormChoiceField
        control={control}
        name="sex"
        label={t('patientFields.sex')}
        options={SEXES.map((value) => ({ value, label: t(`sex.${value}`) }))}
      />
    </Column>
  );
}

/** The demographics, MRN and the centre's own ID. The caller sets the form's `locationId`. */
export function PatientIdentityFields(props: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  const { control } = props.form;
  return (
    <Column gap="lg">
      <DemographicFields {...props} />
      <ColumnPair>
        <MrnField form={props.form} />
        <FormTextField
          control={control}
          name="externalId"
          label={t('patientFields.externalId')}
          hint={t('patients.externalIdHint')}
          icon={IdCard}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ColumnPair>
    </Column>
  );
}

/** Phone, e-mail and notes, all optional. */
export function PatientContactFields({
  form: { control },
}: {
  form: PatientForm;
}): ReactNode {
  const { t } = useTranslation();
  const location = useLocation(useWatch({ control, name: 'locationId' }));
  return (
    <Column gap="lg">
      <ColumnPair>
        <FormPhoneField
          control={control}
          name="phone"
          label={t('patientFields.phone')}
          country={location?.country}
        />
        <FormEmailField
          control={control}
          name="email"
          label={t('patientFields.email')}
        />
      </ColumnPair>
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('patientFields.notes')}
        hint={location && t('patients.notesHint', { location: location.name })}
      />
    </Column>
  );
}
