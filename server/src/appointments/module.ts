import type { DomainModule } from '../services.ts';

export const appointmentModule: DomainModule = { routes: [] };
