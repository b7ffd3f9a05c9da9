import { authRoutes } from '@sagitta/core/auth/routes.ts';
import type { Language } from '@sagitta/core/auth/schemas.ts';
import type { Request } from 'express';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { getClientNetwork } from '../infrastructure/http/getClientNetwork.ts';
import {
  implementAccountRoute,
  implementRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { describeBrowser, describePhone } from './describeDevice.ts';
import {
  lockSession,
  recordSessionActivity,
  unlockSession,
} from './idleLock.ts';
import { resendCode, type Requester } from './issueChallenge.ts';
import {
  changePassword,
  resetPassword,
  startPasswordReset,
} from './passwordChanges.ts';
import { createReauthToken } from './reauthTokens.ts';
import { startRegistration } from './registration.ts';
import { sendUnblockPage } from './sendUnblockPage.ts';
import { endSession, listSessions } from './sessions.ts';
import { completeSignIn, startSignIn } from './signIn.ts';
import { confirmUnblockLink } from './unblockLinks.ts';
import {
  acceptDisclaimer,
  getProfile,
  getUnlockedSession,
  updateProfile,
} from './users.ts';

function getRequester(call: {
  request: Request;
  body: { language: Language };
}): Requester {
  const { language } = call.body;
  return { network: getClientNetwork(call.request), language };
}

const signInRoutes = [
  implementRoute(authRoutes.register, (call) =>
    startRegistration(call.services, call.body, getRequester(call)),
  ),
  implementRoute(authRoutes.signIn, (call) =>
    startSignIn(call.services, call.body, getRequester(call)),
  ),
  implementRoute(authRoutes.verifyCode, ({ services, body, request }) =>
    completeSignIn(
      services,
      body,
      body.phone
        ? describePhone(body.phone.name)
        : describeBrowser(request.get('User-Agent')),
      getClientNetwork(request),
    ),
  ),
  implementRoute(authRoutes.getUnblockPage, (call) =>
    sendUnblockPage(call, 'unconfirmed'),
  ),
  implementRoute(authRoutes.confirmUnblockLink, async (call) => {
    const isConfirmed = await confirmUnblockLink(
      call.services,
      call.params.token,
      getClientNetwork(call.request),
    );
    sendUnblockPage(call, isConfirmed ? 'confirmed' : 'expired');
  }),
  implementRoute(authRoutes.resendCode, (call) =>
    resendCode(call.services, call.body.challengeId, getRequester(call)),
  ),
  implementRoute(authRoutes.requestPasswordReset, (call) =>
    startPasswordReset(call.services, call.body.email, getRequester(call)),
  ),
  implementRoute(authRoutes.resetPassword, ({ services, body, request }) =>
    resetPassword(services, body, getClientNetwork(request)),
  ),
];

const sessionRoutes = [
  implementRoute(authRoutes.getSession, ({ services, session: { userId } }) =>
    getUnlockedSession({ db: services.database.db, userId }),
  ),
  implementRoute(authRoutes.reportActivity, ({ services, session, body }) =>
    recordSessionActivity(services, session, body.idleMs),
  ),
  implementRoute(authRoutes.lockSession, ({ services, session }) =>
    lockSession(services, session),
  ),
  implementRoute(authRoutes.unlockSession, ({ services, session, body }) =>
    unlockSession(services, session, body),
  ),
  implementRoute(authRoutes.reauthenticate, ({ services, session, body }) =>
    createReauthToken(services, session, body.password),
  ),
  implementAccountRoute(authRoutes.signOut, (context, { session }) =>
    endSession(context, session.sessionId, 'signed_out'),
  ),
  implementAccountRoute(authRoutes.listSessions, (context, { session }) =>
    listSessions(context, session.sessionId).then(createSinglePage),
  ),
  implementAccountRoute(authRoutes.revokeSession, (context, { params }) =>
    endSession(context, params.id, 'device_revoked'),
  ),
];

const profileRoutes = [
  implementRoute(authRoutes.getProfile, ({ services, session: { userId } }) =>
    getProfile({ db: services.database.db, userId }),
  ),
  implementAccountRoute(authRoutes.updateProfile, (context, { body }) =>
    updateProfile(context, body),
  ),
  implementAccountRoute(authRoutes.acceptDisclaimer, acceptDisclaimer),
  implementRoute(
    authRoutes.changePassword,
    ({ services, session, body, request }) =>
      changePassword(services, session, body, getClientNetwork(request)),
  ),
];

export const authModule: DomainModule = {
  routes: [...signInRoutes, ...sessionRoutes, ...profileRoutes],
};
