import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';

export function BackToSignInButton({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="text"
      label={t('auth.backToSignIn')}
      onPress={onPress}
    />
  );
}
