import { json, text } from 'node:stream/consumers';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { HttpStatusError, isOrthancStatusError } from '../errors.ts';
import { HttpClient, type HttpResponse } from '../HttpClient.ts';

/** A SHA-1 hash, so it is safe in a log and as a file name. */
export const orthancIdSchema = z.string().regex(/^[\da-f-]{44}$/);

const changePageSchema = z.object({
  Changes: z.array(
    z.object({
      Seq: z.int(),
      ChangeType: z.string(),
      ID: orthancIdSchema,
      /** In UTC, such as 20260115T093000. */
      Date: z.string(),
    }),
  ),
  Done: z.boolean(),
  /** On an empty page, the highest sequence number ever used. */
  Last: z.int(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
export type Change = ChangePage['Changes'][number];

const instanceSchema = z
  .object({
    ID: orthancIdSchema,
    ParentSeries: orthancIdSchema,
    FileUuid: z.string(),
    FileSize: z.int(),
    MainDicomTags: z.object({ SOPInstanceUID: z.string() }),
  })
  .transform((instance) => ({
    id: instance.ID,
    seriesId: instance.ParentSeries,
    /** Changes when the instance is overwritten. */
    fileId: instance.FileUuid,
    byteCount: instance.FileSize,
    sopInstanceUid: instance.MainDicomTags.SOPInstanceUID,
  }));
export type OrthancInstance = z.infer<typeof instanceSchema>;
const instanceListSchema = z.array(instanceSchema);

const studySchema = z
  .object({
    IsStable: z.boolean(),
    MainDicomTags: z.object({ StudyInstanceUID: z.string() }),
  })
  .transform((study) => ({
    isStable: study.IsStable,
    studyInstanceUid: study.MainDicomTags.StudyInstanceUID,
  }));
type OrthancStudy = z.infer<typeof studySchema>;

const parentStudyIdSchema = z
  .object({ ParentStudy: orthancIdSchema })
  .transform((series) => series.ParentStudy);

const lookupSchema = z.array(z.object({ ID: orthancIdSchema }));

const PRIORITY_TAG = '0040,1003';
const REQUEST_ATTRIBUTES_TAG = '0040,0275';
const requestSchema = z.object({ [PRIORITY_TAG]: z.string().trim().catch('') });
const requestedPrioritySchema = requestSchema
  .extend({ [REQUEST_ATTRIBUTES_TAG]: z.array(requestSchema).catch([]) })
  .transform(
    (tags) =>
      tags[PRIORITY_TAG] ||
      (tags[REQUEST_ATTRIBUTES_TAG][0]?.[PRIORITY_TAG] ?? ''),
  );

/** Orthanc's REST API. A `find` method returns null for a deleted resource. */
export class OrthancClient implements Disposable {
  readonly #headers: Record<string, string> = {};
  readonly #client: HttpClient;

  constructor(config: Config) {
    this.#client = new HttpClient(config.ORTHANC_URL, config);
    if (config.ORTHANC_USERNAME) {
      const credentials = `${config.ORTHANC_USERNAME}:${config.ORTHANC_PASSWORD}`;
      this.#headers.Authorization = `Basic ${Buffer.from(credentials).toString('base64')}`;
    }
  }

  async #sendRequest(
    path: string,
    method = 'GET',
    body?: string,
  ): Promise<HttpResponse> {
    const response = await this.#client.sendRequest(path, {
      method,
      headers: this.#headers,
      body,
    });
    if (response.statusCode === 200) return response;
    response.resume();
    throw new HttpStatusError('Orthanc', response.statusCode);
  }

  async #findResource<Resource>(
    path: string,
    schema: z.ZodType<Resource>,
  ): Promise<Resource | null> {
    try {
      return schema.parse(await json(await this.#sendRequest(path)));
    } catch (error) {
      if (!isOrthancStatusError(error) || error.status !== 404) throw error;
      // A reverse proxy may answer 404 to everything while Orthanc is down.
      await this.getTime();
      return null;
    }
  }

  /** Orthanc's clock, in the format of a change's `Date`. */
  async getTime(): Promise<string> {
    return text(await this.#sendRequest('/tools/now'));
  }

  async listChanges(afterSequence: number): Promise<ChangePage> {
    const response = await this.#sendRequest(`/changes?since=${afterSequence}`);
    return changePageSchema.parse(await json(response));
  }

  /** Unlike `/changes?last`, this does not decrease when resources are deleted. */
  async getLastSequence(): Promise<number> {
    return (await this.listChanges(Number.MAX_SAFE_INTEGER)).Last;
  }

  findInstance(instanceId: string): Promise<OrthancInstance | null> {
    return this.#findResource(`/instances/${instanceId}`, instanceSchema);
  }

  /** RequestedProcedurePriority, also from RequestAttributesSequence, or an empty string. */
  findRequestedPriority(instanceId: string): Promise<string | null> {
    return this.#findResource(
      `/instances/${instanceId}/tags?short`,
      requestedPrioritySchema,
    );
  }

  findParentStudyId(seriesId: string): Promise<string | null> {
    return this.#findResource(`/series/${seriesId}`, parentStudyIdSchema);
  }

  findStudy(studyId: string): Promise<OrthancStudy | null> {
    return this.#findResource(`/studies/${studyId}`, studySchema);
  }

  /** Orthanc keeps one study for each PatientID among the files of a StudyInstanceUID. */
  async listStudyIds(studyInstanceUid: string): Promise<string[]> {
    const response = await this.#sendRequest(
      '/tools/lookup',
      'POST',
      studyInstanceUid,
    );
    return lookupSchema.parse(await json(response)).map(({ ID }) => ID);
  }

  findStudyInstances(studyId: string): Promise<OrthancInstance[] | null> {
    return this.#findResource(
      `/studies/${studyId}/instances`,
      instanceListSchema,
    );
  }

  async *readFile(instanceId: string): AsyncGenerator<Uint8Array> {
    yield* await this.#sendRequest(`/instances/${instanceId}/file`);
  }

  async deleteInstance(instanceId: string): Promise<void> {
    await text(await this.#sendRequest(`/instances/${instanceId}`, 'DELETE'));
  }

  [Symbol.dispose](): void {
    this.#client[Symbol.dispose]();
  }
}
