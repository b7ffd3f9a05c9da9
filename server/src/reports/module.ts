import type { DomainModule } from '../services.ts';

export const reportModule: DomainModule = { routes: [] };
