import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingFormScreen } from '../../components/forms/FormScreen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useDoctorQuery } from '../../services/doctorService.ts';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { DoctorEditor } from './DoctorEditor.tsx';

export function DoctorFormScreen({
  route,
  navigation,
}: ScreenProps<'DoctorForm'>): ReactNode {
  const { t } = useTranslation();
  const { doctorId, locationId } = route.params ?? {};
  const doctorQuery = useDoctorQuery(doctorId);
  const locationsQuery = useLocationsQuery();
  const header = {
    title: t(doctorId ? 'doctors.edit' : 'doctors.add'),
    icon: Stethoscope,
  };
  if (!locationsQuery.data) {
    return <PendingFormScreen query={locationsQuery} {...header} />;
  }
  if (doctorId && !doctorQuery.data) {
    return <PendingFormScreen query={doctorQuery} {...header} />;
  }
  const locations = locationsQuery.data.items;
  return (
    <DoctorEditor
      key={doctorId}
      header={header}
      doctor={doctorQuery.data}
      locations={locations}
      newLocationIds={locations
        .map(({ id }) => id)
        .filter((id) => id === locationId || locations.length === 1)}
      // With a location, the form was opened from the day view or a booking.
      onDone={() =>
        locationId ? navigation.goBack() : navigation.popTo('Doctors')
      }
    />
  );
}
