import {
  caseOrderSchema,
  type Case,
  type CaseOrder,
} from '@sagitta/core/cases/schemas.ts';
import {
  newPatientSchema,
  type NewPatient,
  type Patient,
} from '@sagitta/core/patients/schemas.ts';
import { buildPatientFields } from '@sagitta/core/uploads/prefill.ts';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import {
  EMPTY_ORDER_VALUES,
  type OrderFormValues,
} from '../../../components/cases/OrderFields.tsx';
import { showFieldErrors } from '../../../components/forms/useSubmit.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import {
  EMPTY_PATIENT_VALUES,
  type PatientForm,
} from '../../../components/patients/patientForm.ts';
import {
  useCreatePatientMutation,
  useUpdatePatientMutation,
} from '../../../services/patientService.ts';
import { useCreateCaseMutation } from '../../../services/uploadService.ts';
import { useUpdateOrderMutation } from '../../../services/visitService.ts';
import type { SelectedStudy } from '../../../upload/selection/groupStudies.ts';
import { RecordCreation } from '../../../upload/selection/RecordCreation.ts';
import { showErrorToast } from '../../../utils/toasts.ts';

interface StudyForms {
  /** Its `locationId` is the case's too. */
  patientForm: PatientForm;
  orderForm: UseFormReturn<OrderFormValues, unknown, CaseOrder>;
  hasEdits: boolean;
  /** Registers the patient first, without `patientId`. Shows any failure, and then resolves to undefined. */
  submitForms: (patientId: string | undefined) => Promise<Case | undefined>;
}

function validateForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): Promise<Output | undefined> {
  return new Promise(
    (resolve) => void form.handleSubmit(resolve, () => resolve(undefined))(),
  );
}

/** The patient's and the order's forms, prefilled from the study's headers. */
export function useStudyForms(study: SelectedStudy): StudyForms {
  const patientForm = useZodForm(newPatientSchema, {
    ...EMPTY_PATIENT_VALUES,
    ...buildPatientFields(study.patient),
  });
  const orderForm = useZodForm(caseOrderSchema, {
    ...EMPTY_ORDER_VALUES,
    ...study.order,
  });
  const [creations] = useState(() => ({
    patient: new RecordCreation(),
    case: new RecordCreation(),
  }));
  const createPatient = useCreatePatientMutation().mutateAsync;
  const updatePatient = useUpdatePatientMutation().mutateAsync;
  const createCase = useCreateCaseMutation().mutateAsync;
  const updateOrder = useUpdateOrderMutation().mutateAsync;

  function savePatient(values: NewPatient): Promise<Patient> {
    return creations.patient.saveRecord(values.locationId, values, {
      createRecord: (id) => createPatient({ body: { ...values, id } }),
      updateRecord: ({ id, revision, identifiers }) =>
        updatePatient({
          params: { id },
          body: {
            ...values,
            revision,
            previousExternalId: identifiers[0]?.externalId,
          },
        }),
    });
  }

  function saveCase(order: CaseOrder, patientId: string): Promise<Case> {
    const locationId = patientForm.getValues('locationId');
    return creations.case.saveRecord(locationId + patientId, order, {
      createRecord: (id) =>
        createCase({ body: { ...order, id, patientId, locationId } }),
      updateRecord: ({ id, revision }) =>
        updateOrder({ params: { id }, body: { ...order, revision } }),
    });
  }

  async function submitForms(
    patientId: string | undefined,
  ): Promise<Case | undefined> {
    // The form that is validated last takes the focus.
    const order = await validateForm(orderForm);
    const patient = patientId ?? (await validateForm(patientForm));
    if (!order || !patient) return undefined;
    try {
      return await saveCase(
        order,
        typeof patient === 'string' ? patient : (await savePatient(patient)).id,
      );
    } catch (error) {
      if (
        !showFieldErrors(orderForm, error) &&
        !showFieldErrors(patientForm, error)
      )
        showErrorToast(error);
      return undefined;
    }
  }

  const hasEdits = Object.keys({
    ...patientForm.formState.dirtyFields,
    ...orderForm.formState.dirtyFields,
  }).some((name) => name !== 'locationId');
  return { patientForm, orderForm, hasEdits, submitForms };
}
