import type { QueryBuilder } from '../infrastructure/database/createPool.ts';
import type { Services } from '../services.ts';

export interface MaintenanceServices extends Pick<
  Services,
  'blobStore' | 'clock' | 'config' | 'database' | 'encryptedStore' | 'logger'
> {
  /** Connections as the database owner, who sees every tenant's rows. */
  ownerDb: QueryBuilder;
}
