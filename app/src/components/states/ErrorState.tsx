import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../services/api/ApiError.ts';
import { getErrorMessage } from '../../utils/errorMessages.ts';
import { EmptyState } from './EmptyState.tsx';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'forbidden')) {
    return <EmptyState icon={ShieldAlert} message={message} />;
  }
  return (
    <EmptyState
      icon={hasErrorCode(error, 'network_error') ? WifiOff : CircleAlert}
      message={message}
      action={
        onRetry && {
          variant: 'secondary',
          icon: RefreshCw,
          label: t('common.retry'),
          onPress: () => void onRetry(),
        }
      }
    />
  );
}
