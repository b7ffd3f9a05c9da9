import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField.tsx';
import { Row } from '../../components/Layout.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { PatientRow } from '../../components/patients/PatientRow.tsx';
import { LocationTabs } from '../../components/records/LocationTabs.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { SECTION_ICONS } from '../../navigation/sections.ts';
import type { SectionParamList } from '../../navigation/types.ts';
import { usePatientsQuery } from '../../services/patientService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { useIsWorkspace } from '../../utils/useLayout.ts';
import { PatientPane } from './PatientPane.tsx';
import { usePatientColumns } from './usePatientColumns.tsx';

export function PatientsScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<SectionParamList, 'Patients'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWorkspace = useIsWorkspace();
  const [text, setText] = useState('');
  const [locationId, setLocationId] = useState<string>();
  const query = useDebouncedValue(text.trim());
  const patientsQuery = usePatientsQuery({ query, locationId });
  const selectedId = isWorkspace ? route.params?.patientId : undefined;
  const columns = usePatientColumns(selectedId !== undefined);
  const addAction = usePermission('records:write') && {
    label: t('patients.add'),
    icon: Plus,
    onPress: () =>
      navigation.navigate(
        'PatientForm',
        locationId ? { locationId } : undefined,
      ),
  };

  function openPatient({ id: patientId }: { id: string }): void {
    if (isWorkspace) tabNavigation.setParams({ patientId });
    else navigation.navigate('Patient', { patientId });
  }

  const emptyMessage = t(
    addAction ? 'patients.empty' : 'patients.emptyForReader',
  );
  return (
    <Row grows gap={undefined} align="stretch">
      <Screen
        title={t('sections.Patients')}
        icon={SECTION_ICONS.Patients}
        width="full"
        scrolls={false}
        primaryAction={addAction}
        toolbar={
          <>
            <SearchField
              label={t('patients.search')}
              value={text}
              onChangeText={setText}
            />
            <LocationTabs value={locationId} onChange={setLocationId} />
          </>
        }>
        <PagedList
          label={t('sections.Patients')}
          query={patientsQuery}
          table={{
            columns,
            onRowPress: openPatient,
            isRowSelected: ({ id }) => id === selectedId,
          }}
          renderRow={(patient) => (
            <PatientRow
              patient={patient}
              onPress={() => openPatient(patient)}
            />
          )}
          emptyState={
            <EmptyState
              icon={query ? SearchX : Users}
              message={query ? t('patients.noMatches') : emptyMessage}
              action={addAction}
            />
          }
        />
      </Screen>
      {selectedId !== undefined && (
        <PatientPane
          key={selectedId}
          patientId={selectedId}
          onClose={() => tabNavigation.setParams({ patientId: undefined })}
        />
      )}
    </Row>
  );
}
