import { useNavigation } from '@react-navigation/native';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { VisitSummary } from '@sagitta/core/visits/schemas.ts';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import type { TableColumn } from '../../components/lists/Table.tsx';
import { LocationTabs } from '../../components/records/LocationTabs.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { Text } from '../../components/Text.tsx';
import { SECTION_ICONS } from '../../navigation/sections.ts';
import { useVisitsQuery } from '../../services/visitService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { HeaderSearchButton } from '../search/HeaderSearchButton.tsx';

function formatVisitTime(visit: VisitSummary): string {
  return formatDateTime(visit.date, visit.locationTimezone);
}

export function VisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [locationId, setLocationId] = useState<string>();
  const visitsQuery = useVisitsQuery(locationId);
  const recordAction = usePermission('records:write') && {
    label: t('visits.record'),
    icon: Plus,
    onPress: () => navigation.navigate('VisitForm'),
  };
  const openVisit = ({ id }: VisitSummary): void =>
    navigation.navigate('Visit', { visitId: id });
  const columns: TableColumn<VisitSummary>[] = [
    { title: t('visitFields.date'), width: 170, renderCell: formatVisitTime },
    {
      title: t('caseFields.patient'),
      flex: 1.6,
      isPrimary: true,
      renderCell: ({ patient }) => formatPatientName(patient),
    },
    {
      title: t('patientFields.mrn'),
      flex: 0.7,
      renderCell: ({ patient }) => patient.mrn,
    },
    {
      title: t('visitFields.reason'),
      flex: 1.6,
      renderCell: (visit) => visit.reason,
    },
    {
      title: t('doctors.doctor'),
      flex: 1.3,
      renderCell: (visit) => visit.doctorName,
    },
    {
      title: t('caseFields.location'),
      renderCell: (visit) => visit.locationName,
    },
  ];
  return (
    <Screen
      title={t('sections.Visits')}
      icon={SECTION_ICONS.Visits}
      width="full"
      scrolls={false}
      actions={<HeaderSearchButton />}
      primaryAction={recordAction}
      toolbar={<LocationTabs value={locationId} onChange={setLocationId} />}>
      <PagedList
        label={t('sections.Visits')}
        query={visitsQuery}
        table={{ columns, onRowPress: openVisit }}
        renderRow={(visit) => (
          <ListRow
            title={formatPatientName(visit.patient)}
            onPress={() => openVisit(visit)}>
            <Text numberOfLines={1}>{visit.reason}</Text>
            <Text variant="caption" color="secondary">
              {joinLabels(formatVisitTime(visit), visit.doctorName)}
            </Text>
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon={Stethoscope}
            message={t('visits.empty')}
            action={recordAction}
          />
        }
      />
    </Screen>
  );
}
