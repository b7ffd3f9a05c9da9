import type { DefaultTemplate } from './DefaultTemplate.ts';

export const RADIOGRAPHY_TEMPLATES: DefaultTemplate[] = [
  {
    name: 'Chest X-ray',
    modality: 'DX',
    bodyParts: 'chest, thorax, cxr, lung, lungs, klatka, klatki',
    technique: 'Radiography of the chest.',
    findings: [
      'Lungs: Clear and normally expanded. No consolidation, nodule or oedema.',
      'Pleura: No effusion or pneumothorax.',
      'Heart and mediastinum: Normal heart size. The mediastinal and hilar contours are normal.',
      'Bones and soft tissues: No displaced fracture or destructive lesion.',
    ],
    impression: 'Normal chest radiograph.',
  },
  {
    name: 'Limb X-ray',
    modality: 'DX',
    bodyParts:
      'shoulder, humerus, elbow, forearm, wrist, hand, finger, thumb, hip, femur, knee, tibia, ankle, foot, toe, bark, łokieć, nadgarstek, ręka, biodro, kolano, stopa',
    technique: 'Radiography of the requested region of the {side} limb.',
    findings: [
      'Bones: No fracture, periosteal reaction or focal lesion. Normal bone density.',
      'Joints: Normal alignment. The joint spaces are preserved, with no erosion.',
      'Soft tissues: No swelling or radiopaque foreign body.',
    ],
    impression: 'No fracture or dislocation.',
  },
  {
    name: 'Mammography',
    modality: 'MG',
    bodyParts: 'breast, breasts, pierś, piersi',
    technique: 'Craniocaudal and mediolateral oblique views of both breasts.',
    findings: [
      // Density has no normal value, so it stays a field.
      'Breast composition: BI-RADS density category [a/b/c/d].',
      'Right breast: No mass, architectural distortion or suspicious calcification.',
      'Left breast: No mass, architectural distortion or suspicious calcification.',
      'Skin and axillae: No skin thickening, nipple retraction or abnormal lymph node.',
    ],
    impression:
      'No mammographic evidence of malignancy. BI-RADS 1: negative.\nRoutine screening is recommended.',
  },
];
