import type { DomainModule } from '../services.ts';

export const uploadModule: DomainModule = { routes: [] };
