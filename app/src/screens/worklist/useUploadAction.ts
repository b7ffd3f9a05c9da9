import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import type { ScreenAction } from '../../components/screen/FloatingButton.tsx';
import { usePermission } from '../../store/memberContext.ts';

/** False for a member who can't upload. */
export function useUploadAction(): ScreenAction | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    usePermission('cases:write') && {
      label: t('worklist.uploadStudy'),
      icon: Upload,
      onPress: () => navigation.navigate('Upload'),
    }
  );
}
