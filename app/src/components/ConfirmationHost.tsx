import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmationStore } from '../store/confirmationStore.ts';
import { Button } from './Button.tsx';
import { Dialog } from './Dialog.tsx';
import { Text } from './Text.tsx';

/** Shows the question of `requestConfirmation`. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive } = pending;
  return (
    <Dialog title={title} onDismiss={() => pending.resolve(false)}>
      <Text color="secondary">{message}</Text>
      <Button
        isCompact
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => pending.resolve(true)}
      />
      <Button
        isCompact
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => pending.resolve(false)}
      />
    </Dialog>
  );
}
