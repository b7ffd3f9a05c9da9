import { isOrthancStatusError } from '../errors.ts';
import type { OrthancInstance } from '../orthanc/OrthancClient.ts';
import { encodeFile } from '../sagitta/encodeFile.ts';
import type { Services } from '../Services.ts';
import type { OpenStudy, UploadResult } from './Backlog.ts';

async function sendFile(
  { orthanc, sagitta, state }: Services,
  study: OpenStudy,
  { id }: OrthancInstance,
): Promise<UploadResult['outcome']> {
  try {
    const file = await encodeFile(() => orthanc.readFile(id));
    return await sagitta.sendInstance(file);
  } catch (error) {
    if (!isOrthancStatusError(error)) throw error;
    if (!(await orthanc.findInstance(id))) return 'unreadable';
    // A lost file looks the same as an outage of Orthanc's disk, which must not
    // yield half a study. So it is reported, but stays in the backlog.
    if (study.failureCount > 0) state.addRefusal(id, 'unreadable');
    throw error;
  }
}

/** Sends one instance and records its final outcome. Throws if it has to be tried again. */
export async function uploadInstance(
  services: Services,
  study: OpenStudy,
  instance: OrthancInstance,
): Promise<void> {
  const { state, logger } = services;
  const outcome = await sendFile(services, study, instance);
  const ids = { studyId: study.id, instanceId: instance.id };
  if (outcome === 'stored') {
    logger.debug(ids, 'instance forwarded');
  } else {
    logger.error({ ...ids, reason: outcome }, 'instance refused');
    state.addRefusal(instance.id, outcome);
  }
  study.results.set(instance.id, { instance, outcome });
}
