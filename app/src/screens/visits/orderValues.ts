import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { Doctor } from '@sagitta/core/doctors/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import type { Visit } from '@sagitta/core/visits/schemas.ts';
import i18next from 'i18next';
import type { OrderFormValues } from '../../components/cases/OrderFields.tsx';
import type { Detail } from '../../components/DetailList.tsx';

type FieldName = keyof OrderFormValues;

export function buildOrderValues(order: Case): OrderFormValues {
  return {
    modality: order.modality,
    bodyPart: order.bodyPart,
    priority: order.priority,
    history: order.history,
    referrerName: order.referrerName,
    referrerPhone: formatPhoneNumber(order.referrerPhone ?? ''),
    accessionNumber: order.accessionNumber,
  };
}

/** What a visit already says about the study that is ordered from it. */
export function buildReferralValues(
  visit: Visit,
  doctor: Doctor | undefined,
): Pick<OrderFormValues, 'history' | 'referrerName' | 'referrerPhone'> {
  return {
    history: `${visit.reason}\n${visit.notes}`.trim(),
    referrerName: visit.doctorName,
    referrerPhone: formatPhoneNumber(doctor?.phone ?? ''),
  };
}

export function describeOrderValues(
  values: OrderFormValues,
): Record<FieldName, Detail> {
  const describeField = (name: FieldName, value = values[name]): Detail => ({
    label: i18next.t(`caseFields.${name}`),
    value,
  });
  return {
    modality: describeField('modality'),
    bodyPart: describeField('bodyPart'),
    priority: describeField(
      'priority',
      i18next.t(`priority.${values.priority ?? 'routine'}`),
    ),
    history: describeField('history'),
    referrerName: describeField('referrerName'),
    referrerPhone: describeField('referrerPhone'),
    accessionNumber: describeField('accessionNumber'),
  };
}
