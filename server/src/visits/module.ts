import type { DomainModule } from '../services.ts';

export const visitModule: DomainModule = { routes: [] };
