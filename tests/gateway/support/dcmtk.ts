import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { readFileMeta } from '@sagitta/core/dicom/fileMeta.ts';
import which from 'which';

export const hasDcmtk = Boolean(which.sync('storescu', { nothrow: true }));

export const RECEIVER = {
  aeTitle: 'SAGITTA',
  port: 4242,
  scanners: [
    { aeTitle: 'CT ROOM_1', host: '127.0.0.1' },
    { aeTitle: 'MR_ELSEWHERE', host: '127.0.0.2' },
  ],
};

/** storescu converts no compressed file, so it has to propose each file's own transfer syntax. */
const PROPOSALS_BY_TRANSFER_SYNTAX = {
  '1.2.840.10008.1.2.1': '--propose-little',
  '1.2.840.10008.1.2.4.50': '--propose-jpeg8',
  '1.2.840.10008.1.2.4.70': '--propose-lossless',
  '1.2.840.10008.1.2.4.80': '--propose-jls-lossless',
  '1.2.840.10008.1.2.4.90': '--propose-j2k-lossless',
};

/** Runs a DCMTK client against Orthanc, by default as the first scanner of `RECEIVER`. */
export function runDcmtkClient(
  program,
  orthanc,
  parameters = [],
  {
    callingAeTitle = RECEIVER.scanners[0].aeTitle,
    calledAeTitle = RECEIVER.aeTitle,
  } = {},
) {
  return promisify(execFile)(
    program,
    [
      ...['--aetitle', callingAeTitle, '--call', calledAeTitle],
      ...['127.0.0.1', `${orthanc.dicomPort}`],
      ...parameters,
    ],
    { timeout: 100_000, env: { ...process.env, TCP_NODELAY: '1' } },
  );
}

export async function sendByStorescu(orthanc, filePaths, aeTitles?) {
  const metas = await Array.fromAsync(filePaths, async (filePath) =>
    readFileMeta(await readFile(filePath)),
  );
  const groups = Map.groupBy(
    filePaths,
    (_, index) => PROPOSALS_BY_TRANSFER_SYNTAX[metas[index].transferSyntaxUid],
  );
  for (const [proposal, paths] of groups) {
    const parameters = ['--required', proposal, ...paths];
    await runDcmtkClient('storescu', orthanc, parameters, aeTitles);
  }
}
