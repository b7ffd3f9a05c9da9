import type { DomainModule } from '../services.ts';

export const imagingModule: DomainModule = { routes: [] };
