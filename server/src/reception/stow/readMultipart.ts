import { make as createParser } from 'multipasta';
import { ApiError } from '../../infrastructure/http/ApiError.ts';

const HYPHEN = 0x2d;
/** A longer run of hyphens is part of no delimiter. */
const MAX_DELIMITER_BYTES = 256;

type ParserEvent = 'partStart' | Uint8Array | 'partEnd' | 'bodyEnd' | ApiError;

/** The parser misses the close delimiter if a chunk ends between its two last hyphens. */
async function* deferTrailingHyphens(
  source: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  let hyphens: Uint8Array = new Uint8Array();
  for await (const chunk of source) {
    const bytes = hyphens.length > 0 ? Buffer.concat([hyphens, chunk]) : chunk;
    const runStart = bytes.findLastIndex((byte) => byte !== HYPHEN) + 1;
    const end =
      bytes.length - runStart > MAX_DELIMITER_BYTES ? bytes.length : runStart;
    hyphens = bytes.subarray(end);
    if (end > 0) yield bytes.subarray(0, end);
  }
  if (hyphens.length > 0) yield hyphens;
}

function createSyntaxError(problem: string): ApiError {
  return new ApiError(
    'malformed_request',
    `multipart body cannot be parsed: ${problem}`,
  );
}

/** Reads the next chunk only once the events of the previous one are consumed. */
async function* parseEvents(
  source: AsyncIterable<Uint8Array>,
  contentType: string,
): AsyncGenerator<Exclude<ParserEvent, ApiError | 'bodyEnd'>, undefined> {
  const events: ParserEvent[] = [];
  const parser = createParser({
    headers: { 'content-type': contentType },
    isFile: () => true,
    onField: () => undefined,
    onFile() {
      events.push('partStart');
      return (chunk) => events.push(chunk ?? 'partEnd');
    },
    onError: ({ _tag }) => events.push(createSyntaxError(_tag)),
    onDone: () => events.push('bodyEnd'),
  });
  await using chunks = deferTrailingHyphens(source);
  for (let isDone = false; !isDone;) {
    const result = await chunks.next();
    isDone = result.done ?? false;
    try {
      // The parser holds back a chunk that is shorter than the delimiter.
      if (result.done) parser.end();
      else parser.write(result.value);
    } catch {
      // It throws on an invalid `filename*` parameter.
      events.push(createSyntaxError('BadHeaders'));
    }
    for (const event of events.splice(0)) {
      if (event instanceof ApiError) throw event;
      if (event === 'bodyEnd') return;
      yield event;
    }
  }
  throw createSyntaxError('close delimiter is missing');
}

/**
 * Yields the content of each part. What the caller hasn't read of a part is
 * skipped when it asks for the next. An error inside a part is thrown by that
 * part, and ends the sequence.
 */
export async function* readMultipart(
  source: AsyncIterable<Uint8Array>,
  contentType: string,
): AsyncGenerator<AsyncIterable<Uint8Array>> {
  const events = parseEvents(source, contentType);
  async function* readContent(): AsyncGenerator<Uint8Array> {
    for (;;) {
      const { value } = await events.next();
      if (!(value instanceof Uint8Array)) return;
      yield value;
    }
  }
  for await (const event of events) {
    if (event === 'partStart') yield readContent();
  }
}
