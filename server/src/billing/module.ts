import type { DomainModule } from '../services.ts';

export const billingModule: DomainModule = { routes: [] };
