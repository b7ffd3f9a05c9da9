import i18next from 'i18next';
import { copyText } from '../services/platform/shareChannels';
import { showInfoToast, showSuccessToast } from './toasts.ts';

export function copyToClipboard(text: string): void {
  copyText(text).then(
    () => showSuccessToast(i18next.t('common.copied')),
    () => showInfoToast(i18next.t('common.copyFailed')),
  );
}
