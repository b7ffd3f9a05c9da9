import { useNavigation } from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { usePermission } from '../../store/memberContext.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import type { OwnAvailability } from './readers/useOwnAvailability.tsx';
import { useNextCase } from './useNextCase.ts';

export function WorklistHeaderButtons({
  availability,
}: {
  availability?: OwnAvailability;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const isOffline = useIsOffline();
  const canManage = usePermission('cases:manage');
  const canClaim = usePermission('cases:claim');
  const { openNextCase, isPending } = useNextCase();
  return (
    <>
      {canManage && (
        <IconButton
          icon={Users}
          label={t('readers.title')}
          onPress={() => navigation.navigate('Readers')}
        />
      )}
      {availability && (
        <IconButton
          icon={availability.icon}
          label={t('availability.title')}
          onPress={availability.openSheet}
        />
      )}
      {canClaim && (
        <Button
          isCompact
          variant={canManage ? 'tinted' : 'primary'}
          icon={isDesktop ? SkipForward : undefined}
          label={t('worklist.nextCase')}
          disabled={isOffline}
          isBusy={isPending}
          onPress={openNextCase}
        />
      )}
    </>
  );
}
