import {
  PRIORITIES,
  type CaseOrder,
  type caseOrderSchema,
} from '@sagitta/core/cases/schemas.ts';
import Hash from 'lucide-react-native/icons/hash';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useLocation } from '../../utils/useLocation.ts';
import { ColumnPair } from '../ColumnPair.tsx';
import { FormPhoneField } from '../fields/PhoneField.tsx';
import {
  FormChoiceField,
  FormSelectField,
  FormTextField,
} from '../forms/FormFields.tsx';
import { Column } from '../Layout.tsx';
import { PRIORITY_TONES } from './CaseChips.tsx';
import { listModalityOptions } from './listModalityOptions.ts';

export type OrderFormValues = z.input<typeof caseOrderSchema>;

/** `modality` has no default, so that the user has to choose. */
export const EMPTY_ORDER_VALUES: Omit<OrderFormValues, 'modality'> = {
  bodyPart: '',
  priority: 'routine',
  history: '',
  referrerName: '',
  referrerPhone: '',
  accessionNumber: '',
};

interface OrderFieldsProps {
  /** Of a form on `caseOrderSchema`. */
  control: Control<OrderFormValues, unknown, CaseOrder>;
  /** Gives the callback number's country. */
  locationId: string | undefined;
  accessionHint?: string;
}

export function OrderFields({
  control,
  locationId,
  accessionHint,
}: OrderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const location = useLocation(locationId);
  return (
    <Column gap="lg">
      <ColumnPair>
        <FormSelectField
          control={control}
          name="modality"
          label={t('caseFields.modality')}
          icon={ScanLine}
          options={listModalityOptions()}
        />
        <FormTextField
          control={control}
          name="bodyPart"
          label={t('caseFields.bodyPart')}
          icon={PersonStanding}
        />
      </ColumnPair>
      <FormChoiceField
        control={control}
        name="priority"
        label={t('caseFields.priority')}
        options={[...PRIORITIES].reverse().map((value) => ({
          value,
          label: t(`priority.${value}`),
          tone: value === 'routine' ? 'accent' : PRIORITY_TONES[value],
        }))}
      />
      <FormTextField
        multiline
        control={control}
        name="history"
        label={t('caseFields.history')}
        placeholder={t('orders.historyPlaceholder')}
      />
      <ColumnPair>
        <FormTextField
          control={control}
          name="referrerName"
          label={t('caseFields.referrerName')}
          icon={Stethoscope}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormPhoneField
          control={control}
          name="referrerPhone"
          label={t('caseFields.referrerPhone')}
          hint={t('orders.referrerPhoneHint')}
          country={location?.country}
        />
      </ColumnPair>
      <FormTextField
        control={control}
        name="accessionNumber"
        label={t('caseFields.accessionNumber')}
        hint={accessionHint}
        icon={Hash}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Column>
  );
}
