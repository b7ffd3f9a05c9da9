import { dictationRoutes } from '@sagitta/core/dictation/routes.ts';
import { insightRoutes } from '@sagitta/core/insights/routes.ts';
import { expect, test } from 'vitest';
import {
  createChatReply,
  createJsonReply,
  startModelServer,
  TEST_RECORDING,
} from '../support/modelServer.ts';
import { expectNoPendingWork, startDeployment } from './support/deployment.ts';
import { assertNoLeaks, FINDING } from './support/leaks.ts';
import { startTcpProxy } from './support/startTcpProxy.ts';
import { TrackedCase } from './support/TrackedCase.ts';

const sendFindings = createChatReply({
  findings: [
    { image: 1, text: FINDING, box_2d: [100, 100, 300, 300], confidence: 0.9 },
  ],
});

function waitForInsight(trackedCase, insight) {
  return expect
    .poll(() => trackedCase.callAsReader(insightRoutes.getInsight), {
      interval: 250,
    })
    .toMatchObject({ insight });
}

test('reads and signs while the model server is down, and uses it again afterwards', async () => {
  await using modelServer = await startModelServer();
  using proxy = await startTcpProxy();
  await using deployment = await startDeployment({
    IMAGE_ANALYZER_URL: `http://${proxy.host}`,
    TRANSCRIBER_URL: `http://${proxy.host}`,
  });
  const transcribeRecording = () =>
    deployment.tenant.radiologist.api.callRoute(
      dictationRoutes.transcribeRecording,
      {
        rawBody: TEST_RECORDING,
      },
    );
  const trackedCase = await TrackedCase.createCase(deployment, 2);
  await trackedCase.completeUpload();
  await waitForInsight(trackedCase, { status: 'failed' });
  await expect(transcribeRecording()).rejects.toMatchObject({
    code: 'transcription_failed',
  });
  await trackedCase.openDraft();
  await trackedCase.signReport();

  await proxy.forwardConnections(modelServer.url);
  modelServer.sendReply = createJsonReply({ text: FINDING });
  expect(await transcribeRecording()).toEqual({ text: FINDING });
  modelServer.sendReply = sendFindings;
  await trackedCase.callAsReader(insightRoutes.requestAnalysis);
  await waitForInsight(trackedCase, { status: 'done', draftText: FINDING });
  await expectNoPendingWork(deployment);
  await trackedCase.expectIntact(deployment);
  await assertNoLeaks(deployment);
});

test('repeats an analysis after a SIGKILL, and reports it as failed after three', async () => {
  await using modelServer = await startModelServer();
  await using deployment = await startDeployment({
    IMAGE_ANALYZER_URL: modelServer.url,
  });
  const trackedCase = await TrackedCase.createCase(deployment, 2);
  await trackedCase.completeUpload();
  for (const requestCount of [1, 2, 3]) {
    await expect.poll(() => modelServer.requests.length).toBe(requestCount);
    await deployment.mainProcess.restartProcess('SIGKILL');
  }
  await waitForInsight(trackedCase, { status: 'failed' });

  modelServer.sendReply = sendFindings;
  await trackedCase.callAsReader(insightRoutes.requestAnalysis);
  await waitForInsight(trackedCase, { status: 'done', draftText: FINDING });
  await expectNoPendingWork(deployment);
  await assertNoLeaks(deployment);
});
