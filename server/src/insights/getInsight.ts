import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { AiInsight, Finding } from '@sagitta/core/insights/schemas.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { listSeriesFrames } from '../imaging/seriesFrames.ts';
import { selectSeriesVersions } from '../imaging/seriesVersions.ts';
import type { Member } from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { findInsight } from './findInsight.ts';

/** The case's insight, without findings on frames that can no longer be displayed. */
export async function getInsight(
  database: Database,
  member: Member,
  caseId: string,
): Promise<AiInsight | null> {
  const { insight, seriesList } = await database.runInTenantTransaction(
    member,
    async (context) => {
      await requireReadableCase(context, caseId);
      return {
        insight: await findInsight(context, caseId),
        seriesList: await selectSeriesVersions(context)
          .select('seriesUid')
          .where('caseId', '=', caseId)
          .execute(),
      };
    },
  );
  if (!insight) return null;

  const positions = new Map<string, Pick<Finding, 'seriesUid' | 'frame'>>();
  const stacks = await listSeriesFrames(
    database,
    insight.findings.length > 0 ? seriesList : [],
  );
  for (const { series, frames } of stacks) {
    frames.forEach(({ key }, frame) =>
      positions.set(key, { seriesUid: series.seriesUid, frame }),
    );
  }
  return {
    ...insight,
    findings: insight.findings.flatMap((finding) => {
      const position = positions.get(getFrameKey(finding));
      return position ? { ...finding, ...position } : [];
    }),
  };
}
