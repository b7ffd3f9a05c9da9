import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { createFieldError } from '../infrastructure/http/ApiError.ts';

/** A child born today at the location may be born tomorrow in UTC. */
export function checkBirthDate(
  { now }: TenantContext,
  birthDate: string,
  { timezone }: Location,
): void {
  if (birthDate > getZonedDate(now, timezone)) {
    throw createFieldError('birthDate', 'future_birth_date');
  }
}
