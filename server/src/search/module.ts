import type { DomainModule } from '../services.ts';

export const searchModule: DomainModule = { routes: [] };
