import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { PatientListItem } from '@sagitta/core/patients/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '../../components/lists/Table.tsx';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { useLocationNames } from '../../utils/useLocationNames.ts';

type PatientColumn = TableColumn<PatientListItem>;

/** `isNarrow` leaves out the columns that the detail pane repeats. */
export function usePatientColumns(isNarrow: boolean): PatientColumn[] {
  const { t } = useTranslation();
  const locations = useLocationsQuery().data?.items ?? [];
  const formatLocationNames = useLocationNames();
  const columns: (PatientColumn | false)[] = [
    {
      title: t('patientFields.name'),
      flex: 1.6,
      isPrimary: true,
      renderCell: (patient) => formatPatientName(patient),
    },
    { title: t('patientFields.mrn'), renderCell: ({ mrn }) => mrn },
    {
      title: t('patientFields.birthDate'),
      renderCell: ({ birthDate }) => formatCalendarDate(birthDate),
    },
    {
      title: t('patientFields.sex'),
      flex: 0.7,
      renderCell: ({ sex }) => t(`sex.${sex}`),
    },
    !isNarrow && {
      title: t('patientFields.phone'),
      flex: 1.2,
      renderCell: ({ phone }) => phone && formatPhoneNumber(phone),
    },
    !isNarrow &&
      locations.length > 1 && {
        title: t('patients.locations'),
        flex: 1.6,
        renderCell: ({ locationIds }) => formatLocationNames(locationIds),
      },
  ];
  return columns.filter((column) => column !== false);
}
