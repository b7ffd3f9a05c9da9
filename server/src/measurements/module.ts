import type { DomainModule } from '../services.ts';

export const measurementModule: DomainModule = { routes: [] };
