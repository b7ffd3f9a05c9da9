import type { DomainModule } from '../services.ts';

export const doctorModule: DomainModule = { routes: [] };
