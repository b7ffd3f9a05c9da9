import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import type { RouteDefinition } from '@sagitta/core/api/defineRoute.ts';
import { errorResponseSchema } from '@sagitta/core/api/errors.ts';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import {
  PERMANENT_REFUSAL_CODES,
  type Heartbeat,
  type InstanceRefusalReason,
  type StudyCompletion,
} from '@sagitta/core/reception/schemas.ts';
import type { Config } from '../config.ts';
import { HttpStatusError } from '../errors.ts';
import { HttpClient } from '../HttpClient.ts';
import type { EncodedFile } from './encodeFile.ts';

/** Below the heartbeat timeout. */
const MAX_RETRY_AFTER_SECONDS = 120;

export class SagittaClient implements Disposable {
  readonly #apiKey: string;
  readonly #client: HttpClient;

  constructor(config: Config) {
    this.#apiKey = config.SAGITTA_API_KEY;
    this.#client = new HttpClient(
      config.SAGITTA_URL,
      config,
      config.HTTPS_PROXY,
    );
  }

  async #callRoute(
    route: RouteDefinition,
    body: string | Readable,
    headers?: Record<string, string>,
  ): Promise<unknown> {
    const response = await this.#client.sendRequest(route.path, {
      method: route.method,
      headers: {
        Authorization: `Bearer ${this.#apiKey}`,
        'Content-Type': route.bodyContentType ?? 'application/json',
        ...headers,
      },
      body,
    });
    const content = await json(response).catch(() => undefined);
    // Only the exact status counts: a captive portal answers 200 to everything.
    if (response.statusCode === (route.response ? 200 : 204)) return content;
    const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
    throw new HttpStatusError('Sagitta', response.statusCode, {
      code: errorResponseSchema.safeParse(content).data?.error.code,
      retryAfterMs: Math.min(retryAfterSeconds, MAX_RETRY_AFTER_SECONDS) * 1000,
    });
  }

  /** Throws unless the outcome is final. */
  async sendInstance({
    body,
    headers,
  }: EncodedFile): Promise<'stored' | InstanceRefusalReason> {
    try {
      await this.#callRoute(receptionRoutes.receiveInstance, body, headers);
      return 'stored';
    } catch (error) {
      const reason = PERMANENT_REFUSAL_CODES.find(
        (code) => error instanceof HttpStatusError && error.code === code,
      );
      if (!reason) throw error;
      return reason;
    }
  }

  /** Returns the SOP Instance UIDs that the server lacks. If there are none and `isComplete`, it completes the study. */
  async declareStudy(
    study: StudyCompletion,
    isComplete: boolean,
  ): Promise<Set<string>> {
    const route = isComplete
      ? receptionRoutes.completeReceivedStudy
      : receptionRoutes.findMissingInstances;
    const content = await this.#callRoute(route, JSON.stringify(study));
    return new Set(route.response.parse(content).missingSopInstanceUids);
  }

  async sendHeartbeat(heartbeat: Heartbeat): Promise<void> {
    await this.#callRoute(
      receptionRoutes.recordHeartbeat,
      JSON.stringify(heartbeat),
    );
  }

  [Symbol.dispose](): void {
    this.#client[Symbol.dispose]();
  }
}
