import i18next from 'i18next';
import { requestConfirmation } from '../../../store/confirmationStore.ts';

export function confirmDroppingFiles(count: number): Promise<boolean> {
  return requestConfirmation({
    title: i18next.t('upload.drop.title', { count }),
    message: i18next.t('upload.drop.message'),
    confirmLabel: i18next.t('upload.drop.confirm'),
    isDestructive: true,
  });
}
