import type { AuditAction } from '@sagitta/core/audit/actions.ts';
import type {
  AuditEvent,
  FieldChange,
  Refusal,
} from '@sagitta/core/audit/schemas.ts';
import i18next from 'i18next';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatTimestamp } from '../../../utils/dateFormats.ts';
import { formatFieldName, formatFieldValue } from '../fieldLabels.ts';

export function formatAction(action: AuditAction): string {
  // A newer server can report an action that this app has no text for.
  const key: string = `audit.actions.${action}`;
  return i18next.t(key, { defaultValue: action });
}

export function formatEventTime({ at }: AuditEvent): string {
  return formatTimestamp(at, { timeStyle: 'medium' });
}

export function formatEventUser({ userName }: AuditEvent): string {
  return userName ?? i18next.t('audit.system');
}

function formatChange({ field, before, after }: FieldChange): string {
  const values = before === undefined ? [after] : [before, after];
  const texts = values.map((value) => formatFieldValue(field, value));
  return `${formatFieldName(field)}: ${texts.join(' → ')}`;
}

function formatRefusal({ reason, permission }: Refusal): string {
  const areaKey: string = `audit.areas.${permission.split(':')[0]}`;
  return joinLabels(
    i18next.t(`audit.refusals.${reason}`),
    i18next.t(areaKey, { defaultValue: '' }),
  );
}

/** One line each for the record, the reason of a refusal, and every changed field. */
export function formatEventDetails({
  entityName,
  refusal,
  changes,
}: AuditEvent): string {
  return [
    entityName,
    refusal && formatRefusal(refusal),
    ...changes.map(formatChange),
  ]
    .filter(Boolean)
    .join('\n');
}
