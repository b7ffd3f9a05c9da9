import {
  createTestMeasurement,
  getFrameReference,
  seedInsight,
} from '../fixtures/measurements.ts';
import { backdateClock, type Demo } from './Demo.ts';

const LUNG_WINDOW = { center: -600, width: 1500, function: 'LINEAR' } as const;

/** Measures the prior CT's nodule, and gives each phantom's lesion an AI finding. */
export async function seedMeasurements({
  server,
  tenant: { tenantId, radiologist },
  cases,
}: Demo): Promise<void> {
  for (const { id: caseId, lesion, bodyPart, ageMinutes } of Object.values(
    cases,
  )) {
    if (!lesion) continue;
    backdateClock(server, ageMinutes);
    const frame = await getFrameReference(radiologist.api, caseId, lesion);
    const label =
      bodyPart === 'Head'
        ? 'Left subdural collection'
        : 'Right upper lobe nodule';
    const { x, y, width, height } = lesion.box;
    await seedInsight(server, {
      tenantId,
      caseId,
      findings: [
        {
          ...frame,
          text: `Demo finding: ${label.toLowerCase()}.`,
          box: [x, y, width, height],
          confidence: 0.87,
        },
      ],
    });
    if (caseId !== cases.finalPriorChestCt.id) continue;
    const fields = { ...frame, label, window: LUNG_WINDOW };
    const points = [x, x + width].map((fraction): [number, number] => [
      fraction * 512,
      (y + height / 2) * 512,
    ]);
    await createTestMeasurement(radiologist.api, caseId, { ...fields, points });
    await createTestMeasurement(radiologist.api, caseId, {
      ...fields,
      kind: 'key_image',
      points: [],
    });
  }
}
