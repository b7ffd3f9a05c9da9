import i18next from 'i18next';
import { openAlert } from '../../store/alertStore.ts';
import { showInfoToast } from '../../utils/toasts.ts';
import { getServerUrl } from '../platform/serverUrl';

/** Returns whether the navigator should open `link`. A link to another server only shows a message. */
export function acceptLink(link: string): boolean {
  if (!/^https?:/i.test(link)) return true;
  if (!URL.canParse(link)) return false;
  const { origin, host, searchParams } = new URL(link);
  if (origin !== getServerUrl()) {
    showInfoToast(i18next.t('server.foreignLink', { host }));
    return false;
  }
  // An alert e-mail's link has its target in the query; see buildAlertPath.
  openAlert(Object.fromEntries(searchParams));
  return !searchParams.has('notificationId');
}
