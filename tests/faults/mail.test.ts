import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { invitationRoutes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { expect, test } from 'vitest';
import { findMailedCode } from '../../dev/fixtures/findMailedCode.ts';
import { createTestInvitation } from '../../dev/fixtures/tenants.ts';
import { TEST_PASSWORD } from '../../dev/fixtures/users.ts';
import {
  expectNoPendingWork,
  expectOutage,
  makeCaseOverdue,
  startDeployment,
  waitForAlertMail,
  waitForJobFailure,
} from './support/deployment.ts';
import { assertNoLeaks } from './support/leaks.ts';
import { startTcpProxy } from './support/startTcpProxy.ts';
import { TrackedCase } from './support/TrackedCase.ts';

test('keeps working while SMTP is down, and then sends the alert that was due', async () => {
  using proxy = await startTcpProxy();
  await using deployment = await startDeployment({
    SMTP_URL: `smtp://${proxy.host}`,
  });
  const { tenant, mailReceiver } = deployment;
  const { api, email } = tenant.admin;
  const requestCode = () =>
    api.callRoute(authRoutes.signIn, {
      body: { email, password: TEST_PASSWORD },
    });
  const trackedCase = await TrackedCase.createCase(deployment);
  await trackedCase.completeUpload();
  await makeCaseOverdue(deployment, trackedCase.id);

  await expectOutage(requestCode(), 'code_not_sent');
  await expect(createTestInvitation(tenant)).rejects.toMatchObject({
    code: 'invitation_mail_failed',
  });
  await proxy.stallConnections();
  await expectOutage(requestCode(), 'code_not_sent');
  proxy.refuseConnections();
  await waitForJobFailure(deployment, 'send_alert_mail');
  expect(
    await api.callRoute(notificationRoutes.listNotifications),
  ).toMatchObject({
    items: [{ kind: 'overdue' }],
  });
  await trackedCase.openDraft();
  await trackedCase.signReport();

  await proxy.forwardConnections(mailReceiver.smtpUrl);
  await waitForAlertMail(deployment, trackedCase.id);
  await expectNoPendingWork(deployment);
  expect(mailReceiver.messages).toHaveLength(1);
  const challenge = await requestCode();
  const session = await api.callRoute(authRoutes.verifyCode, {
    body: { ...challenge, code: findMailedCode(mailReceiver, email) },
  });
  api.token = session.token;
  const {
    items: [invitation],
  } = await api.callRoute(invitationRoutes.listInvitations);
  await api.callRoute(invitationRoutes.resendInvitation, {
    params: invitation,
  });
  expect(mailReceiver.messages[0].to).toBe(invitation.email);
  await trackedCase.expectIntact(deployment);
  await assertNoLeaks(deployment);
});
