import type { DomainModule } from '../services.ts';

export const attachmentModule: DomainModule = { routes: [] };
