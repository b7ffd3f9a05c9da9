import type { Orthanc } from './startOrthanc.ts';

/** Orthanc's own identifiers. */
export interface StoredInstance {
  ID: string;
  ParentStudy: string;
}

export async function callOrthanc(
  orthanc: Orthanc,
  path: string,
  init?: RequestInit,
): Promise<unknown> {
  const response = await fetch(orthanc.url + path, init);
  if (response.ok) return response.json();
  throw new Error(
    `${path} gave ${response.status}: ${await response.text()}\n${orthanc.logTail}`,
  );
}

export function storeFiles(
  orthanc: Orthanc,
  files: Iterable<Uint8Array | { bytes: Uint8Array }>,
): Promise<StoredInstance[]> {
  return Array.fromAsync(files, (file) => {
    const body = (file instanceof Uint8Array ? file : file.bytes) as BodyInit;
    return callOrthanc(orthanc, '/instances', {
      method: 'POST',
      body,
    }) as Promise<StoredInstance>;
  });
}

/** Options that make Sagitta a destination of Orthanc's DICOMweb client, as in docs/gateway.md. */
export function buildStowConfiguration(
  serverUrl: string,
  apiKey: string,
): Record<string, unknown> {
  return {
    HttpTimeout: 3600,
    DicomWeb: {
      Servers: {
        sagitta: {
          Url: `${serverUrl}/dicomweb/`,
          HttpHeaders: { Authorization: `Bearer ${apiKey}` },
        },
      },
    },
  };
}

/** Resolves once Orthanc's DICOMweb client has accepted the STOW-RS response. */
export async function sendStudyByStow(
  orthanc: Orthanc,
  studyId: string,
): Promise<void> {
  await callOrthanc(orthanc, '/dicom-web/servers/sagitta/stow', {
    method: 'POST',
    body: JSON.stringify({ Resources: [studyId], Synchronous: true }),
  });
}
