import type { DomainModule } from '../services.ts';

export const auditModule: DomainModule = { routes: [] };
