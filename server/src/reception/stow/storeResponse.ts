// The Store Instances Response Module of PS3.18 Annex I.
import { escapeUTF8 } from 'entities';

export interface InstanceOutcome {
  /** Both are empty for a part that couldn't be identified. */
  sopClassUid: string;
  sopInstanceUid: string;
  /** FailureReason (0008,1197). Absent if the instance is stored. */
  failureReason?: number;
}

/** The DICOM JSON model (PS3.18 F.2). Tags must ascend. */
type JsonDataSet = Record<
  string,
  { vr: string; Value?: (string | number | JsonDataSet)[] }
>;

const ATTRIBUTES = {
  ReferencedSOPClassUID: ['00081150', 'UI'],
  ReferencedSOPInstanceUID: ['00081155', 'UI'],
  RetrieveURL: ['00081190', 'UR'],
  FailureReason: ['00081197', 'US'],
  FailedSOPSequence: ['00081198', 'SQ'],
  ReferencedSOPSequence: ['00081199', 'SQ'],
  OtherFailuresSequence: ['0008119A', 'SQ'],
} as const;

const KEYWORDS_BY_TAG = new Map<string, string>(
  Object.entries(ATTRIBUTES).map(([keyword, [tag]]) => [tag, keyword]),
);

function buildAttribute(
  keyword: keyof typeof ATTRIBUTES,
  values?: (string | number | JsonDataSet)[],
): JsonDataSet {
  const [tag, vr] = ATTRIBUTES[keyword];
  return values?.length === 0 ? {} : { [tag]: { vr, Value: values } };
}

/** RetrieveURL is of type 2, and is empty because nothing can be retrieved. */
function buildItem(outcome: InstanceOutcome): JsonDataSet {
  const { sopClassUid, sopInstanceUid, failureReason } = outcome;
  return {
    ...(sopInstanceUid && {
      ...buildAttribute('ReferencedSOPClassUID', [sopClassUid]),
      ...buildAttribute('ReferencedSOPInstanceUID', [sopInstanceUid]),
    }),
    ...(failureReason
      ? buildAttribute('FailureReason', [failureReason])
      : buildAttribute('RetrieveURL')),
  };
}

export function buildStoreResponse(outcomes: InstanceOutcome[]): JsonDataSet {
  const failures = outcomes.filter(({ failureReason }) => failureReason);
  return {
    ...buildAttribute('RetrieveURL'),
    ...buildAttribute(
      'FailedSOPSequence',
      failures.filter(({ sopInstanceUid }) => sopInstanceUid).map(buildItem),
    ),
    ...buildAttribute(
      'ReferencedSOPSequence',
      outcomes.filter(({ failureReason }) => !failureReason).map(buildItem),
    ),
    ...buildAttribute(
      'OtherFailuresSequence',
      failures.filter(({ sopInstanceUid }) => !sopInstanceUid).map(buildItem),
    ),
  };
}

function formatAttributes(dataSet: JsonDataSet): string {
  const elements = Object.entries(dataSet).map(([tag, { vr, Value = [] }]) => {
    const children = Value.map((value, index) =>
      typeof value === 'object'
        ? `<Item number="${index + 1}">${formatAttributes(value)}</Item>`
        : // A damaged UID may hold characters that XML can't represent.
          `<Value number="${index + 1}">${escapeUTF8(String(value).replace(/[^ -~]/g, ''))}</Value>`,
    );
    return `<DicomAttribute tag="${tag}" vr="${vr}" keyword="${KEYWORDS_BY_TAG.get(tag)}">${children.join('')}</DicomAttribute>`;
  });
  return elements.join('');
}

/** The Native DICOM Model of PS3.19 A.1. */
export function formatNativeXml(dataSet: JsonDataSet): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<NativeDicomModel xmlns="http://dicom.nema.org/PS3.19/models/NativeDICOM" xml:space="preserve">${formatAttributes(dataSet)}</NativeDicomModel>`;
}
