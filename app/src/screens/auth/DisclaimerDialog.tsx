import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from '../../components/Dialog.tsx';
import { Text } from '../../components/Text.tsx';
import { radii } from '../../constants/tokens.ts';

export function DisclaimerDialog({
  children,
  onDismiss,
}: Pick<DialogProps, 'children' | 'onDismiss'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('disclaimer.title')}
      icon={ShieldCheck}
      maxWidth={343}
      borderRadius={radii.sheet}
      onDismiss={onDismiss}>
      <Text variant="note">{t('disclaimer.text')}</Text>
      <Text variant="note" color="secondary">
        {t('disclaimer.aiText')}
      </Text>
      {children}
    </Dialog>
  );
}
