import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { useCasePermission } from '../../store/memberContext.ts';

export function ShareButton({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCasePermission('cases:share', caseDetail)) return null;
  return (
    <IconButton
      icon={Share}
      label={t('sharing.title')}
      onPress={() => navigation.navigate('Share', { caseId: caseDetail.id })}
    />
  );
}
