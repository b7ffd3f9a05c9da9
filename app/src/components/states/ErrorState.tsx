import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../services/api/ApiError.ts';
import { getErrorMessage } from '../../utils/errorMessages.ts';
import { Button, type ButtonProps } from '../Button.tsx';
import { IconTile } from '../IconTile.tsx';
import { Column, Row } from '../Layout.tsx';
import { IsInSectionContext } from '../Section.tsx';
import { Text } from '../Text.tsx';
import { EmptyState } from './EmptyState.tsx';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const isForbidden = hasErrorCode(error, 'forbidden');
  const failureIcon = hasErrorCode(error, 'network_error')
    ? WifiOff
    : CircleAlert;
  const icon = isForbidden ? ShieldAlert : failureIcon;
  const action: ButtonProps | undefined =
    onRetry && !isForbidden
      ? {
          variant: 'secondary',
          icon: RefreshCw,
          label: t('common.retry'),
          onPress: () => void onRetry(),
        }
      : undefined;
  if (!use(IsInSectionContext))
    return <EmptyState icon={icon} message={message} action={action} />;
  return (
    <Row role="status" wraps gap="md">
      <IconTile icon={icon} tone="neutral" size={40} />
      <Column basis={200}>
        <Text color="secondary">{message}</Text>
      </Column>
      {action && <Button isCompact {...action} />}
    </Row>
  );
}
