import type { CaseOrder } from '../cases/schemas.ts';
import type { DicomHeader, DicomPatient } from '../dicom/header.ts';
import { parsePersonNames } from '../dicom/personNames.ts';
import { truncateText } from '../text/truncateText.ts';
import { getDemographicsKey } from '../uploads/demographics.ts';
import { buildOrderFields } from '../uploads/prefill.ts';

/** Of the files of one study that state one patient: the first header, and each that added something. */
export type GroupHeaders = DicomHeader[];

export type ReceivedOrder = Omit<CaseOrder, 'referrerPhone'>;

/** A case needs a body part, and its readers may use any language. */
const UNKNOWN_BODY_PART = '—';

/** Takes each field from the first patient that states it. */
export function mergeDemographics(patients: DicomPatient[]): DicomPatient {
  return {
    name:
      patients.find(({ name }) => parsePersonNames(name).length > 0)?.name ??
      '',
    externalId: patients.find(({ externalId }) => externalId)?.externalId ?? '',
    birthDate: patients.find(({ birthDate }) => birthDate)?.birthDate ?? null,
    sex: patients.find(({ sex }) => sex && sex !== 'U')?.sex ?? null,
  };
}

export function getGroupPatient(headers: GroupHeaders): DicomPatient {
  return mergeDemographics(headers.map(({ patient }) => patient));
}

/** True unless a field that both state differs. */
export function isPatientOfGroup(
  headers: GroupHeaders,
  patient: DicomPatient,
): boolean {
  const groupPatient = getGroupPatient(headers);
  return (
    getDemographicsKey(mergeDemographics([groupPatient, patient])) ===
    getDemographicsKey(mergeDemographics([patient, groupPatient]))
  );
}

function normalizeField(text: string, maxLength: number): string {
  return truncateText(text.normalize('NFC'), maxLength);
}

/** The order that the headers state, within the limits of `caseOrderSchema`. */
export function buildReceivedOrder(headers: GroupHeaders): ReceivedOrder {
  const order = buildOrderFields(headers);
  return {
    ...order,
    bodyPart: normalizeField(order.bodyPart, 120) || UNKNOWN_BODY_PART,
    history: normalizeField(order.history, 10_000),
    accessionNumber: normalizeField(order.accessionNumber, 64),
    referrerName: normalizeField(order.referrerName, 200),
  };
}

/** Whether `header` says nothing about the patient or the order that the group's headers don't. */
export function isHeaderRedundant(
  headers: GroupHeaders,
  header: DicomHeader,
): boolean {
  const key = getDemographicsKey(header.patient);
  return (
    headers.some(({ patient }) => getDemographicsKey(patient) === key) &&
    JSON.stringify(buildOrderFields(headers)) ===
      JSON.stringify(buildOrderFields([...headers, header]))
  );
}
