import type { CaseOrder } from '@sagitta/core/cases/schemas.ts';
import type {
  PhantomOptions,
  PhantomStudy,
} from '../phantoms/assembleStudy.ts';
import { buildChestCt } from '../phantoms/buildChestCt.ts';
import { buildChestRadiograph } from '../phantoms/buildChestRadiograph.ts';
import { buildHeadCt } from '../phantoms/buildHeadCt.ts';
import type { DemoPatientName } from './patients.ts';

const HOUR = 60;
const DAY = 24 * HOUR;

export interface DemoCaseFields {
  patientName: DemoPatientName;
  /** Time since the upload. */
  ageMinutes: number;
  order: Pick<CaseOrder, 'modality' | 'bodyPart' | 'priority' | 'history'>;
  /** Absent for an order without images. */
  buildStudy?: (options: PhantomOptions) => PhantomStudy;
  readerName?: 'radiologist' | 'otherRadiologist';
}

const HEAD_CT = { modality: 'CT', bodyPart: 'Head' } as const;
const CHEST_CT = { modality: 'CT', bodyPart: 'Chest' } as const;
const CHEST_RADIOGRAPH = { modality: 'DX', bodyPart: 'Chest' } as const;

/** The haematomas are left subdural, and the nodules are in the right upper lobe. */
export const DEMO_CASES = {
  finalPriorChestCt: {
    patientName: 'nair',
    ageMinutes: 182 * DAY,
    order: {
      ...CHEST_CT,
      priority: 'routine',
      history:
        'Persistent cough for three months. Former smoker, 25 pack-years.',
    },
    buildStudy: (options) =>
      buildChestCt({ ...options, noduleDiameterMm: 8, tablePositionMm: 35 }),
    readerName: 'radiologist',
  },
  finalNormalRadiograph: {
    patientName: 'chen',
    ageMinutes: 2 * DAY,
    order: {
      ...CHEST_RADIOGRAPH,
      priority: 'routine',
      history: 'Pre-employment screening. No symptoms.',
    },
    buildStudy: buildChestRadiograph,
    readerName: 'radiologist',
  },
  cancelledOrder: {
    patientName: 'shevchenko',
    ageMinutes: 26 * HOUR,
    order: {
      modality: 'US',
      bodyPart: 'Abdomen',
      priority: 'routine',
      history: 'Right upper quadrant pain after meals.',
    },
  },
  unassignedChestCt: {
    patientName: 'nair',
    ageMinutes: 95,
    order: {
      ...CHEST_CT,
      priority: 'urgent',
      history:
        'Six-month follow-up of an 8 mm right upper lobe nodule. New haemoptysis. Please compare with the prior CT.',
    },
    buildStudy: (options) => buildChestCt({ ...options, noduleDiameterMm: 14 }),
  },
  assignedRadiograph: {
    patientName: 'dabrowski',
    ageMinutes: 5 * HOUR,
    order: {
      ...CHEST_RADIOGRAPH,
      priority: 'routine',
      history: 'Weight loss of 6 kg in four months. Current smoker.',
    },
    buildStudy: (options) =>
      buildChestRadiograph({ ...options, noduleDiameterMm: 22 }),
    readerName: 'radiologist',
  },
  inProgressNormalHeadCt: {
    patientName: 'oconnell',
    ageMinutes: 3 * HOUR,
    order: {
      ...HEAD_CT,
      priority: 'routine',
      history: 'New daily headaches for six weeks. No focal neurology.',
    },
    buildStudy: buildHeadCt,
    readerName: 'radiologist',
  },
  preliminaryHeadCt: {
    patientName: 'kowalczyk',
    ageMinutes: 2 * HOUR,
    order: {
      ...HEAD_CT,
      priority: 'urgent',
      history:
        'Slipped on ice yesterday. Headache and one episode of vomiting. GCS 15.',
    },
    buildStudy: (options) =>
      buildHeadCt({ ...options, haematomaThicknessMm: 5 }),
    readerName: 'otherRadiologist',
  },
  unassignedStatHeadCt: {
    patientName: 'whitfield',
    ageMinutes: 4,
    order: {
      ...HEAD_CT,
      priority: 'stat',
      history:
        'Fell down the stairs two hours ago. On apixaban. GCS 12, right arm weakness. Intracranial haemorrhage?',
    },
    buildStudy: (options) =>
      buildHeadCt({ ...options, haematomaThicknessMm: 11 }),
  },
  awaitingImagesOrder: {
    patientName: 'mensah',
    ageMinutes: 40,
    order: {
      modality: 'MR',
      bodyPart: 'Right knee',
      priority: 'routine',
      history:
        'Twisting injury at football. Locking and medial joint line tenderness.',
    },
  },
} satisfies Record<string, DemoCaseFields>;

export type DemoCaseName = keyof typeof DEMO_CASES;
