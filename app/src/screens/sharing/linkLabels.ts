import type { ShareLink } from '@sagitta/core/sharing/schemas.ts';
import i18next from 'i18next';
import { formatDateTime } from '../../utils/dateFormats.ts';

export function formatLinkExpiry({ status, expiresAt }: ShareLink): string {
  return i18next.t(
    status === 'expired' ? 'sharing.links.expired' : 'sharing.links.expires',
    { time: formatDateTime(expiresAt) },
  );
}

export function formatLinkOpenings({
  openCount,
  lastOpenedAt,
}: ShareLink): string {
  return lastOpenedAt
    ? i18next.t('sharing.links.openings', {
        count: openCount,
        time: formatDateTime(lastOpenedAt),
      })
    : i18next.t('sharing.links.unopened');
}
