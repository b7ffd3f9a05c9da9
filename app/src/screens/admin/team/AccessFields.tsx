import {
  resolveSigningRight,
  type Access,
} from '@sagitta/core/tenants/access.ts';
import type { ReactNode } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/fields/Field.tsx';
import { FormCardChoice } from '../../../components/forms/FormCardChoice.tsx';
import {
  FormCheckbox,
  FormChecklistField,
} from '../../../components/forms/FormFields.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { FormSkeleton } from '../../../components/states/Skeleton.tsx';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { ROLE_ICONS } from '../accessLabels.ts';

const ROLE_ORDER = ['radiologist', 'staff', 'admin'] as const;

/** The signing checkbox keeps its value while another role hides it. */
export function resolveAccess<Values extends Access>(values: Values): Values {
  const { role, canSignReports } = values;
  return {
    ...values,
    canSignReports: resolveSigningRight(role, canSignReports),
  };
}

/** The role, then the locations or, for an admin, the signing right. */
export function AccessFields<Values extends Access, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const locationsQuery = useLocationsQuery();
  const role = useWatch({ control, compute: (values: Values) => values.role });
  return (
    <>
      <Field label={t('admin.fields.role')}>
        <FormCardChoice
          control={control}
          name={'role' as Path<Values>}
          label={t('admin.fields.role')}
          options={ROLE_ORDER.map((value) => ({
            value,
            icon: ROLE_ICONS[value],
            label: t(`roles.${value}`),
            caption: t(`admin.access.${value}`),
          }))}
        />
      </Field>
      {role === 'admin' ? (
        <FormCheckbox
          control={control}
          name={'canSignReports' as Path<Values>}
          label={t('admin.fields.canSignReports')}
          caption={t('admin.access.signingCaption')}
        />
      ) : (
        <QueryContent
          query={locationsQuery}
          skeleton={<FormSkeleton fieldCount={1} />}>
          {({ items }) => (
            <FormChecklistField
              control={control}
              name={'locationIds' as Path<Values>}
              label={t('admin.fields.locations')}
              hint={
                role === 'radiologist'
                  ? t('admin.access.noLocationHint')
                  : undefined
              }
              options={items.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
            />
          )}
        </QueryContent>
      )}
    </>
  );
}
