import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { createReauthToken } from './reauthTokens.ts';

export const authModule: DomainModule = {
  routes: [
    implementRoute(authRoutes.reauthenticate, ({ services, session, body }) =>
      createReauthToken(services, session, body.password),
    ),
    implementRoute(authRoutes.getProfile, ({ services, session }) =>
      services.database.db
        .selectFrom('users')
        .select(['id as userId', 'email', 'displayName', 'signatureName'])
        .where('id', '=', session.userId)
        .executeTakeFirstOrThrow(),
    ),
  ],
};
