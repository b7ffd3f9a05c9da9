import {
  bookingSchema,
  type Appointment,
  type BookingFormValues,
} from '@sagitta/core/appointments/schemas.ts';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../components/fields/DateTimeField.tsx';
import { FormDoctorField } from '../../components/fields/DoctorField.tsx';
import { FormLocationField } from '../../components/fields/LocationField.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { FormPatientField } from '../../components/patients/PatientField.tsx';
import type { ScreenHeaderProps } from '../../components/screen/ScreenHeader.tsx';
import {
  fetchAppointment,
  getNextFreeStart,
  useCreateAppointmentMutation,
  useUpdateAppointmentMutation,
} from '../../services/appointmentService.ts';
import { useDoctorsQuery } from '../../services/doctorService.ts';
import { usePatientQuery } from '../../services/patientService.ts';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { useLocation } from '../../utils/useLocation.ts';
import { DurationField } from './DurationField.tsx';
import { OverlapNotice } from './OverlapNotice.tsx';

interface AppointmentEditorProps {
  header: ScreenHeaderProps;
  appointment: Appointment | undefined;
  /** The initial values without `appointment`. */
  newValues: BookingFormValues;
  onSaved: (appointment: Appointment) => void;
}

function buildBookingValues(appointment: Appointment): BookingFormValues {
  const { patientId, locationId, doctorId, start, durationMin } = appointment;
  return {
    patientId,
    locationId,
    doctorId,
    start,
    durationMin: String(durationMin),
  };
}

export function AppointmentEditor({
  header,
  appointment,
  newValues,
  onSaved,
}: AppointmentEditorProps): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateAppointmentMutation();
  const updateMutation = useUpdateAppointmentMutation();
  const doctors = useDoctorsQuery().data?.items;
  const locations = useLocationsQuery().data?.items;
  const form = useZodForm(
    bookingSchema,
    appointment ? buildBookingValues(appointment) : newValues,
  );
  const { control, clearErrors } = form;
  const [patientId, locationId, doctorId, start, durationMin] = useWatch({
    control,
    name: ['patientId', 'locationId', 'doctorId', 'start', 'durationMin'],
  });
  // A booking from the day view is at that location. Any other is at one of the patient's.
  const fixedLocationId = newValues.locationId || undefined;
  const patient = usePatientQuery(fixedLocationId ? undefined : patientId).data;
  const location = useLocation(locationId);

  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: appointment,
    buildFormValues: buildBookingValues,
    describeValues: (values) => ({
      locationId: {
        label: t('caseFields.location'),
        value: locations?.find(({ id }) => id === values.locationId)?.name,
      },
      doctorId: {
        label: t('doctors.doctor'),
        value: doctors?.find(({ id }) => id === values.doctorId)?.name,
      },
      start: {
        label: t('dateTime.time'),
        value: formatDateTime(values.start, location?.timezone),
      },
      durationMin: {
        label: t('appointments.duration'),
        value: String(values.durationMin),
      },
    }),
    fetchRecord: fetchAppointment,
    createRecord: (booking, id) =>
      createMutation.mutateAsync({ body: { ...booking, id } }),
    updateRecord: (booking, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...booking, revision },
      }),
    onSaved,
  });

  // An overlap is an error of `start`, but depends on these fields too.
  useEffect(() => clearErrors('start'), [clearErrors, doctorId, durationMin]);
  const nextFreeStart =
    form.formState.errors.start?.message === 'appointment_overlap'
      ? getNextFreeStart(updateMutation.error ?? createMutation.error)
      : undefined;

  return (
    <FormScreen
      {...header}
      subtitle={location?.name}
      submitLabel={appointment ? undefined : t('appointments.book')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <FormPatientField
        control={control}
        name="patientId"
        locationId={fixedLocationId}
        disabled={Boolean(appointment)}
      />
      <FormLocationField
        form={form}
        name="locationId"
        locationIds={fixedLocationId ? [fixedLocationId] : patient?.locationIds}
      />
      <FormDoctorField
        form={form}
        name="doctorId"
        locationId={locationId}
        currentName={appointment?.doctorName}
      />
      {location && (
        <>
          <FormDateTimeField
            control={control}
            name="start"
            timeZone={location.timezone}
          />
          {nextFreeStart !== undefined && (
            <OverlapNotice
              start={start}
              nextFreeStart={nextFreeStart}
              timeZone={location.timezone}
              onAccept={() => {
                form.setValue('start', nextFreeStart, { shouldDirty: true });
                submitForm();
              }}
            />
          )}
          <DurationField control={control} timeZone={location.timezone} />
        </>
      )}
      {conflictDialog}
    </FormScreen>
  );
}
