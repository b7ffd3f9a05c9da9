import type { CaseAccessGrant } from '@sagitta/core/sharing/schemas.ts';
import i18next from 'i18next';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';

export function formatGrantOrigin({
  creatorName,
  createdAt,
}: CaseAccessGrant): string {
  const name = creatorName ?? i18next.t('sharing.unknownMember');
  return joinLabels(
    i18next.t('sharing.grants.sharedBy', { name }),
    formatDateTime(createdAt),
  );
}
