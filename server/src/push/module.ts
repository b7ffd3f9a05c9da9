import { pushRoutes } from '@sagitta/core/push/routes.ts';
import {
  implementAccountRoute,
  implementRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { pushHandler } from './pushJob.ts';
import { savePushSubscription } from './savePushSubscription.ts';

export const pushModule: DomainModule = {
  routes: [
    implementRoute(
      pushRoutes.getPushSettings,
      ({ services }) => services.pushSender.settings,
    ),
    implementAccountRoute(
      pushRoutes.savePushSubscription,
      (context, { session, body }) =>
        savePushSubscription(context, session.sessionId, body),
    ),
  ],
  jobs: [pushHandler],
};
