import { hash } from 'node:crypto';
import {
  ATTACHMENT_CONTENT_TYPES,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_PIXELS,
  type AttachmentContentType,
} from '@sagitta/core/attachments/schemas.ts';
import sharp from 'sharp';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { shortenFileName } from '../uploads/omittedFiles.ts';
import {
  checkStatedSha256,
  type IncomingFile,
} from '../uploads/receiveFile.ts';

export interface AttachmentFile {
  fileName: string;
  contentType: AttachmentContentType;
  sha256: string;
  bytes: Buffer;
}

/** Matched against the first KiB as Latin-1, within which PDF readers accept the header. */
const SIGNATURES: [AttachmentContentType, RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/webp', /^RIFF.{4}WEBP/s],
  ['application/pdf', /%PDF-\d\.\d/],
];

function checkAttachmentSize(byteCount: number): void {
  if (byteCount <= MAX_ATTACHMENT_BYTES) return;
  throw new ApiError(
    'attachment_too_large',
    `body exceeds ${MAX_ATTACHMENT_BYTES} bytes`,
  );
}

function checkPdf(bytes: Buffer): void {
  // A linearized or updated file has earlier markers too, but objects follow those.
  if (
    bytes.lastIndexOf('%%EOF') > bytes.lastIndexOf('obj') &&
    bytes.includes('startxref')
  )
    return;
  throw new ApiError(
    'attachment_damaged',
    'PDF has no trailer after its last object',
  );
}

async function checkImage(bytes: Buffer): Promise<void> {
  const throwDamaged = (): never => {
    throw new ApiError('attachment_damaged', 'image cannot be decoded');
  };
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDamaged);
  if (width * height > MAX_ATTACHMENT_PIXELS) {
    throw new ApiError(
      'attachment_too_large',
      `${width}x${height} exceeds ${MAX_ATTACHMENT_PIXELS} pixels`,
    );
  }
  // Decodes every row, without holding the image in memory.
  await image
    .resize(64, 64, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(throwDamaged);
}

/** Reads a request's file, and accepts it only if its content is a whole PDF or photo. */
export async function readAttachment(
  file: IncomingFile,
): Promise<AttachmentFile> {
  checkAttachmentSize(file.byteCount ?? 0);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of file.chunks) {
    checkAttachmentSize((byteCount += chunk.length));
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  const sha256 = hash('sha256', bytes);
  checkStatedSha256(file, sha256);

  const start = bytes.toString('latin1', 0, 1024);
  const [contentType] =
    SIGNATURES.find(([, signature]) => signature.test(start)) ?? [];
  if (!contentType) {
    throw new ApiError(
      'attachment_type_unsupported',
      `content is none of ${ATTACHMENT_CONTENT_TYPES.join(', ')}`,
    );
  }
  if (contentType === 'application/pdf') checkPdf(bytes);
  else await checkImage(bytes);
  return {
    fileName: shortenFileName(file.fileName),
    contentType,
    sha256,
    bytes,
  };
}
