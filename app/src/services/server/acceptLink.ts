import i18next from 'i18next';
import { showInfoToast } from '../../utils/toasts.ts';
import { getServerUrl } from '../platform/serverUrl';

/** Refuses a link to another server, and tells the user. A link never changes the server. */
export function acceptLink(link: string): boolean {
  if (!/^https?:/i.test(link)) return true;
  if (!URL.canParse(link)) return false;
  const { origin, host } = new URL(link);
  if (origin === getServerUrl()) return true;
  showInfoToast(i18next.t('server.foreignLink', { host }));
  return false;
}
