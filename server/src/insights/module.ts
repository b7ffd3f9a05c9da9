import type { DomainModule } from '../services.ts';

export const insightModule: DomainModule = { routes: [] };
