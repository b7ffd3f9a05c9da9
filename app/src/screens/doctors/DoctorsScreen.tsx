import type { Doctor } from '@sagitta/core/doctors/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { Text } from '../../components/Text.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useDoctorListQuery } from '../../services/doctorService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { useLocationNames } from '../../utils/useLocationNames.ts';

export function DoctorsScreen({
  navigation,
}: ScreenProps<'Doctors'>): ReactNode {
  const { t } = useTranslation();
  const doctorsQuery = useDoctorListQuery();
  const formatLocationNames = useLocationNames();
  const addAction = {
    label: t('doctors.add'),
    icon: Plus,
    onPress: () => navigation.navigate('DoctorForm'),
  };
  const openDoctor = ({ id }: Doctor): void =>
    navigation.navigate('DoctorForm', { doctorId: id });
  const formatPhone = ({ phone }: Doctor): string | null =>
    phone && formatPhoneNumber(phone);
  const renderStatus = ({ isArchived }: Doctor): ReactNode => (
    <Chip
      label={t(isArchived ? 'doctors.archived' : 'doctors.active')}
      tone={isArchived ? 'neutral' : 'success'}
    />
  );
  return (
    <Screen
      title={t('doctors.title')}
      icon={Stethoscope}
      scrolls={false}
      primaryAction={addAction}>
      <PagedList
        label={t('doctors.title')}
        query={doctorsQuery}
        renderRow={(doctor) => (
          <ListRow
            icon={Stethoscope}
            iconTone={doctor.isArchived ? 'neutral' : 'accent'}
            title={doctor.name}
            caption={joinLabels(doctor.specialty, formatPhone(doctor))}
            trailing={doctor.isArchived ? renderStatus(doctor) : undefined}
            onPress={() => openDoctor(doctor)}>
            <Text variant="caption" color="secondary">
              {formatLocationNames(doctor.locationIds)}
            </Text>
          </ListRow>
        )}
        table={{
          onRowPress: openDoctor,
          columns: [
            {
              title: t('doctors.name'),
              flex: 2,
              isPrimary: true,
              renderCell: ({ name }) => name,
            },
            {
              title: t('doctors.specialty'),
              renderCell: ({ specialty }) => specialty,
            },
            { title: t('doctors.phone'), renderCell: formatPhone },
            {
              title: t('doctors.locations'),
              flex: 2,
              renderCell: ({ locationIds }) => formatLocationNames(locationIds),
            },
            {
              title: t('caseFields.status'),
              width: 100,
              renderCell: renderStatus,
            },
          ],
        }}
        emptyState={
          <EmptyState
            icon={Stethoscope}
            message={t('doctors.empty')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
