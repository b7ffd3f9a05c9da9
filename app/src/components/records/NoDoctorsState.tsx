import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../store/memberContext.ts';
import { EmptyState } from '../states/EmptyState.tsx';

interface NoDoctorsStateProps {
  locationId: string | undefined;
  /** Called before the doctor form opens. */
  onNavigate?: () => void;
}

export function NoDoctorsState({
  locationId,
  onNavigate,
}: NoDoctorsStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = usePermission('doctors:manage');
  return (
    <EmptyState
      icon={Stethoscope}
      message={t(
        canManage ? 'doctors.noneAtLocation' : 'doctors.noneAtLocationAskAdmin',
      )}
      action={
        canManage && {
          label: t('doctors.add'),
          icon: Plus,
          onPress() {
            onNavigate?.();
            navigation.navigate('DoctorForm', { locationId });
          },
        }
      }
    />
  );
}
