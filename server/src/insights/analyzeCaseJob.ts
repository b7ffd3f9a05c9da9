import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import { z } from 'zod';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { listCaseRooms, type CaseRow } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { AiInsights } from '../infrastructure/database/schema.generated.ts';
import {
  defineJob,
  enqueueJob,
  implementJob,
  type JobCall,
} from '../infrastructure/jobs/defineJob.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { getTenant } from '../tenants/tenants.ts';
import { sampleStudy } from './keyFrames.ts';
import { removeNormalityClaims } from './removeNormalityClaims.ts';

const analyzeCaseJob = defineJob({
  name: 'analyze_case',
  pool: 'analysis',
  payloadSchema: z.object({ insightId: z.uuid() }),
  // For a stopped process. A failed analysis is repeated only at a user's request.
  maxAttempts: 4,
});

async function publishInsightUpdate(
  context: TenantContext,
  caseId: string,
): Promise<void> {
  const caseRow = await requireReadableCase(context, caseId);
  await publishEvent(
    context,
    listCaseRooms(context.tenantId, caseRow),
    'insight:updated',
    { caseId },
  );
}

/** Replaces the case's insight with a pending one. The new id voids the result of an earlier job. */
export function startAnalysis(
  context: TenantContext,
  {
    id: caseId,
    priorityRank,
    studyRevision,
  }: Pick<CaseRow, 'id' | 'priorityRank' | 'studyRevision'>,
): Promise<void> {
  const { db, tenantId, now } = context;
  const insight = {
    id: randomUUID(),
    status: 'pending',
    findings: '[]',
    draftText: '',
    model: '',
    analyzedImageCount: 0,
    imageCount: 0,
    studyRevision,
    createdAt: now,
  } as const;
  return runAsSystem(context, tenantId, async (systemContext) => {
    await db
      .insertInto('aiInsights')
      .values({ ...insight, tenantId, caseId })
      .onConflict((conflict) =>
        conflict.columns(['tenantId', 'caseId']).doUpdateSet(insight),
      )
      .execute();
    await enqueueJob(
      systemContext,
      analyzeCaseJob,
      { insightId: insight.id },
      { key: caseId, priority: priorityRank },
    );
    await publishInsightUpdate(systemContext, caseId);
  });
}

async function analyzeCase(
  { services, tenantId, signal, isLastAttempt }: JobCall<unknown>,
  caseId: string,
): Promise<Updateable<AiInsights>> {
  if (isLastAttempt) throw new Error('every earlier attempt was interrupted');
  const { imageAnalyzer } = services;
  if (!imageAnalyzer) throw new Error('services.imageAnalyzer is null');
  const { keyFrames, ...sample } = await sampleStudy(
    services,
    tenantId,
    caseId,
  );
  const images = keyFrames.map(({ image }) => image);
  if (images.length === 0) return { ...sample, status: 'done' };

  const { reportLanguage } = await services.database.runInSystemTransaction(
    tenantId,
    getTenant,
  );
  const analysis = await imageAnalyzer.analyzeImages(
    images,
    reportLanguage,
    signal,
  );
  const findings = analysis.findings
    .map(({ imageIndex, text, ...finding }) => ({
      ...finding,
      ...keyFrames[imageIndex]!.reference,
      text: removeNormalityClaims(text),
    }))
    .filter(({ text }) => text);
  return {
    ...sample,
    status: 'done',
    model: analysis.model,
    analyzedImageCount: images.length,
    findings: JSON.stringify(findings),
    // Only located findings: a model's own summary would describe images that it never saw.
    draftText: [...new Set(findings.map(({ text }) => text))].join('\n'),
  };
}

export const analyzeCaseHandler = implementJob(analyzeCaseJob, async (call) => {
  const {
    services: { database, logger },
    tenantId,
    payload,
    signal,
  } = call;
  const pendingInsight = {
    tenantId,
    id: payload.insightId,
    status: 'pending',
  } as const;
  const insight = await database.runInSystemTransaction(tenantId, ({ db }) =>
    db
      .selectFrom('aiInsights')
      .select('caseId')
      .where((eb) => eb.and(pendingInsight))
      .executeTakeFirst(),
  );
  if (!insight) return;

  const result = await analyzeCase(call, insight.caseId).catch(
    (error: unknown) => {
      if (signal.aborted) throw error;
      logger.warn({ error }, 'analysis failed');
      return { status: 'failed' } as const;
    },
  );
  await database.runInSystemTransaction(tenantId, async (context) => {
    await context.db
      .updateTable('aiInsights')
      .set(result)
      .where((eb) => eb.and(pendingInsight))
      .execute();
    await publishInsightUpdate(context, insight.caseId);
  });
});
