import type { DefaultTemplate } from './DefaultTemplate.ts';

export const ULTRASOUND_TEMPLATES: DefaultTemplate[] = [
  {
    name: 'Ultrasound abdomen',
    modality: 'US',
    bodyParts: 'abdomen, abdo, liver, gallbladder, brzuch, brzuszna, brzusznej',
    technique: 'Transabdominal ultrasound, reported from the stored images.',
    findings: [
      'Liver: Normal size, contour and echotexture. No focal lesion.',
      'Gallbladder and bile ducts: Thin-walled gallbladder with no calculi. No intrahepatic or extrahepatic duct dilatation.',
      'Pancreas: Normal where seen.',
      'Spleen: Normal size and echotexture.',
      'Kidneys: Both are of normal size and cortical thickness. No hydronephrosis, calculus or mass.',
      'Aorta: Normal calibre.',
      'Peritoneum: No free fluid.',
    ],
    impression: 'Normal ultrasound of the abdomen.',
  },
  {
    name: 'Ultrasound thyroid',
    modality: 'US',
    bodyParts: 'thyroid, neck, tarczyca, tarczycy, szyja, szyi',
    technique: 'Ultrasound of the neck, reported from the stored images.',
    findings: [
      'Thyroid: Both lobes and the isthmus are of normal size, with uniform echotexture. No nodule or retrosternal extension.',
      'Lymph nodes: No enlarged or abnormal cervical nodes.',
    ],
    impression: 'Normal ultrasound of the thyroid.',
  },
];
