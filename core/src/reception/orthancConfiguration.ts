import type { Receiver, Scanner } from './schemas.ts';

export const ORTHANC_HTTP_PORT = 8042;
/** Orthanc calls a study stable after this long without a new instance. */
export const ORTHANC_STABLE_AGE_SECONDS = 60;

/** Where Debian's package and the Windows installer keep Orthanc's data. */
const STORAGE_DIRECTORIES = {
  linux: '/var/lib/orthanc/db-v6',
  windows: 'C:/Orthanc',
};
export type OrthancPlatform = keyof typeof STORAGE_DIRECTORIES;

function buildModality({ aeTitle, host }: Scanner): Record<string, unknown> {
  return {
    AET: aeTitle,
    Host: host,
    // Required, but unused: Orthanc never calls a scanner.
    Port: 104,
    AllowEcho: true,
    AllowStore: true,
    AllowFind: false,
    AllowFindWorklist: false,
    AllowGet: false,
    AllowMove: false,
    // A scanner may delete what is committed, and Orthanc is only a relay here.
    AllowStorageCommitment: false,
  };
}

/**
 * The content of `orthanc.json` for Orthanc 1.10 or later. Only `scanners` may
 * connect, and only to echo and store. The REST API answers only localhost.
 */
export function buildOrthancConfiguration(
  { aeTitle, port, scanners }: Receiver,
  platform: OrthancPlatform = 'linux',
): Record<string, unknown> {
  return {
    Name: 'Sagitta receiver',
    StorageDirectory: STORAGE_DIRECTORIES[platform],

    DicomAet: aeTitle,
    DicomPort: port,
    DicomCheckCalledAet: true,
    DicomCheckModalityHost: true,
    DicomAlwaysAllowEcho: false,
    DicomAlwaysAllowStore: false,
    DicomAlwaysAllowFind: false,
    DicomAlwaysAllowFindWorklist: false,
    DicomAlwaysAllowGet: false,
    DicomAlwaysAllowMove: false,
    // A key may hold only letters, digits and dashes, unlike an AE title.
    DicomModalities: Object.fromEntries(
      scanners.map((scanner, index) => [
        `scanner-${index + 1}`,
        buildModality(scanner),
      ]),
    ),
    // A scanner fails the whole transfer if one private object is refused.
    UnknownSopClassAccepted: true,

    HttpPort: ORTHANC_HTTP_PORT,
    RemoteAccessAllowed: false,
    WebDavEnabled: false,
    HttpCompressionEnabled: false,
    // Seconds. The gateway reads a large file only as fast as the link takes it.
    HttpRequestTimeout: 600,

    StableAge: ORTHANC_STABLE_AGE_SECONDS,
    // Otherwise Orthanc silently drops a study that is sent again.
    OverwriteInstances: true,
    SyncStorageArea: true,
  };
}
