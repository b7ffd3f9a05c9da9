import {
  visitFieldsSchema,
  type Visit,
  type VisitFormValues,
} from '@sagitta/core/visits/schemas.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../components/fields/DateTimeField.tsx';
import { FormDoctorField } from '../../components/fields/DoctorField.tsx';
import { FormLocationField } from '../../components/fields/LocationField.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { FormPatientField } from '../../components/patients/PatientField.tsx';
import type { ScreenHeaderProps } from '../../components/screen/ScreenHeader.tsx';
import { useDoctorsQuery } from '../../services/doctorService.ts';
import { usePatientQuery } from '../../services/patientService.ts';
import {
  fetchVisit,
  useCreateVisitMutation,
  useUpdateVisitMutation,
} from '../../services/visitService.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { useLocation } from '../../utils/useLocation.ts';

interface VisitEditorProps {
  header: ScreenHeaderProps;
  visit: Visit | undefined;
  /** The initial values without `visit`. */
  newValues: VisitFormValues;
  appointmentId: string | undefined;
  onSaved: (visit: Visit) => void;
}

function buildVisitValues(visit: Visit): VisitFormValues {
  const { patientId, locationId, doctorId, date, reason, notes } = visit;
  return { patientId, locationId, doctorId, date, reason, notes };
}

export function VisitEditor({
  header,
  visit,
  newValues,
  appointmentId,
  onSaved,
}: VisitEditorProps): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateVisitMutation();
  const updateMutation = useUpdateVisitMutation();
  const form = useZodForm(
    visitFieldsSchema,
    visit ? buildVisitValues(visit) : newValues,
  );
  const { control } = form;
  const [patientId, locationId] = useWatch({
    control,
    name: ['patientId', 'locationId'],
  });
  const patient = usePatientQuery(patientId).data;
  const timeZone = useLocation(locationId)?.timezone;
  const doctors = useDoctorsQuery().data?.items;
  const isPatientFixed = Boolean(visit ?? appointmentId);

  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: visit,
    buildFormValues: buildVisitValues,
    describeValues: ({ doctorId, date, reason, notes }) => ({
      doctorId: {
        label: t('doctors.doctor'),
        value: doctors?.find(({ id }) => id === doctorId)?.name,
      },
      date: {
        label: t('visitFields.date'),
        value: formatDateTime(date, timeZone),
      },
      reason: { label: t('visitFields.reason'), value: reason },
      notes: { label: t('visitFields.notes'), value: notes },
    }),
    fetchRecord: fetchVisit,
    createRecord: (values, id) =>
      createMutation.mutateAsync({ body: { ...values, id, appointmentId } }),
    updateRecord: (values, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...values, revision },
      }),
    onSaved,
  });

  return (
    <FormScreen
      {...header}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <FormPatientField
        control={control}
        name="patientId"
        disabled={isPatientFixed}
      />
      {!isPatientFixed && (
        <FormLocationField
          form={form}
          name="locationId"
          locationIds={patient?.locationIds}
        />
      )}
      <FormDoctorField
        form={form}
        name="doctorId"
        locationId={locationId}
        currentName={visit?.doctorName}
      />
      {timeZone !== undefined && (
        <FormDateTimeField control={control} name="date" timeZone={timeZone} />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('visitFields.reason')}
        icon={ClipboardList}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('visitFields.notes')}
      />
      {conflictDialog}
    </FormScreen>
  );
}
