import type { OrthancInstance } from '../orthanc/OrthancClient.ts';
import type { Services } from '../Services.ts';
import type { OpenStudy } from './Backlog.ts';

/** One by one, because deleting the study would take a late or overwritten instance with it. */
async function deleteInstances(
  { orthanc }: Services,
  instances: OrthancInstance[],
): Promise<void> {
  for (const { id, fileId } of instances) {
    const currentInstance = await orthanc.findInstance(id);
    if (currentInstance?.fileId === fileId) await orthanc.deleteInstance(id);
  }
}

/** Its upload reports it as unreadable. The state holds no UID, so Orthanc's ID stands in for it. */
function describeDeletedInstance(id: string): OrthancInstance {
  return { id, sopInstanceUid: id, seriesId: '', fileId: '', byteCount: 0 };
}

/** What the server has of a deleted study may be half of it, so it is never completed. */
function abandonStudy(
  { backlog, state, logger }: Services,
  study: OpenStudy,
): void {
  if (study.stage !== 'deleting') {
    logger.error({ studyId: study.id }, 'study deleted before its completion');
    state.addRefusal(study.id, 'unreadable');
  }
  backlog.closeStudy(study);
}

/** Queues the instances that the server lacks. If there are none and the study is stable, completes it. */
export async function reconcileStudy(
  services: Services,
  study: OpenStudy,
): Promise<void> {
  const { config, orthanc, sagitta, backlog, logger } = services;
  // In this order, stability covers the whole list.
  const instances = await orthanc.findStudyInstances(study.id);
  const details = await orthanc.findStudy(study.id);
  if (!instances || !details) return abandonStudy(services, study);
  const siblingIds = (
    await orthanc.listStudyIds(details.studyInstanceUid)
  ).filter((id) => id !== study.id);

  const { results, restoredInstanceIds } = study;
  for (const { id, fileId } of instances) {
    if (results.get(id)?.instance.fileId !== fileId) results.delete(id);
  }
  // The server answers by UID, which says nothing of an overwritten file's bytes.
  const unsentInstances = instances.filter(
    ({ id }) =>
      restoredInstanceIds.has(id) ||
      (config.DELETE_AFTER_FORWARDING && !results.has(id)),
  );
  if (unsentInstances.length > 0) {
    return backlog.requeueInstances(study, unsentInstances);
  }
  if (restoredInstanceIds.size > 0) {
    return backlog.requeueInstances(
      study,
      [...restoredInstanceIds].map(describeDeletedInstance),
    );
  }

  const expectedInstances = instances.filter(
    ({ id }) => (results.get(id)?.outcome ?? 'stored') === 'stored',
  );
  const refusedInstances = [...results.values()].flatMap(
    ({ instance: { sopInstanceUid }, outcome }) =>
      outcome === 'stored' ? [] : { sopInstanceUid, reason: outcome },
  );
  // A restarted Orthanc calls every study stable at once, so its flag alone is not enough.
  const isStable =
    details.isStable && (study.stage !== 'receiving' || study.isInactive);
  const isComplete = isStable && !backlog.hasUndeliveredStudy(siblingIds);
  const missingUids = await sagitta.declareStudy(
    {
      studyInstanceUid: details.studyInstanceUid,
      sopInstanceUids: expectedInstances.map((entry) => entry.sopInstanceUid),
      refusedInstances,
    },
    isComplete,
  );

  if (missingUids.size > 0) {
    const missingInstances = expectedInstances.filter(({ sopInstanceUid }) =>
      missingUids.has(sopInstanceUid),
    );
    if (missingInstances.every(({ id }) => results.has(id))) {
      logger.warn(
        { studyId: study.id, instanceCount: missingUids.size },
        'Sagitta lacks instances that it had confirmed; sending them again',
      );
      backlog.postponeStudy(study, ++study.discrepancyCount);
    }
    return backlog.requeueInstances(study, missingInstances);
  }
  study.isDelivered = isStable && study.queuedInstances.size === 0;
  if (!isComplete) return backlog.restartInactivityTimer(study);

  logger.info(
    {
      studyId: study.id,
      priority: study.priority,
      instanceCount: expectedInstances.length,
      refusedInstanceCount: refusedInstances.length,
    },
    'study completed',
  );
  if (config.DELETE_AFTER_FORWARDING && study.queuedInstances.size === 0) {
    backlog.updateRecord(study, { stage: 'deleting' });
    await deleteInstances(services, expectedInstances);
  }
  backlog.closeStudy(study);
}
