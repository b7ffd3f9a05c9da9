import { z } from 'zod';

const MAX_REPLY_BYTES = 1024 * 1024;

/** A self-hosted server with the OpenAI-compatible HTTP API. */
export interface ModelServerSettings {
  /** With or without `/v1` and the endpoint's path. */
  url: string;
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
}

type ModelErrorCode =
  | 'timeout'
  | 'unreachable'
  | 'error_reply'
  | 'malformed_reply'
  | `status_${number}`;

/** Never quotes the reply, which may hold patient data. */
export class ModelServerError extends Error {
  readonly code: ModelErrorCode;

  constructor(code: ModelErrorCode, cause?: unknown) {
    super(`model server call failed with ${code}`, { cause });
    this.code = code;
  }
}

/** A model's text without the characters that PostgreSQL can't store. */
export const modelTextSchema = z.string().overwrite((text) =>
  text
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim(),
);

export function parseModelReply<Reply>(
  text: string,
  schema: z.ZodType<Reply>,
): Reply {
  let json: { error?: unknown } | null;
  try {
    json = JSON.parse(text) as typeof json;
  } catch (error) {
    throw new ModelServerError('malformed_reply', error);
  }
  // whisper.cpp reports errors with status 200.
  if (json?.error) throw new ModelServerError('error_reply');
  const result = schema.safeParse(json);
  if (!result.success) throw new ModelServerError('malformed_reply');
  return result.data;
}

async function readReplyText({ ok, status, body }: Response): Promise<string> {
  if (!ok) {
    await body?.cancel();
    throw new ModelServerError(`status_${status}`);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES)
      throw new ModelServerError('malformed_reply');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Returns the reply's text. `endpointPath` follows `/v1`. Rejects with ModelServerError. */
export async function postToModelServer(
  { url, apiKey, timeoutMs }: ModelServerSettings & { timeoutMs: number },
  endpointPath: string,
  body: FormData | Blob,
  signal: AbortSignal,
): Promise<string> {
  const baseUrl = url.replace(new RegExp(`(/v1(${endpointPath})?)?/*$`), '');
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await readReplyText(
      await fetch(`${baseUrl}/v1${endpointPath}`, {
        method: 'POST',
        headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
        body,
        // Patient data goes to the configured address only.
        redirect: 'manual',
        signal: AbortSignal.any([signal, timeoutSignal]),
      }),
    );
  } catch (error) {
    if (error instanceof ModelServerError) throw error;
    throw new ModelServerError(
      timeoutSignal.aborted ? 'timeout' : 'unreachable',
      error,
    );
  }
}
