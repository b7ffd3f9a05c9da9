import type { DefaultTemplate } from './DefaultTemplate.ts';

const CHEST_BODY_PARTS = 'chest, thorax, lung, lungs, klatka, klatki';
const ABDOMEN_BODY_PARTS =
  'abdomen, abdo, pelvis, abdomenpelvis, brzuch, brzuszna, brzusznej, miednica, miednicy';

const CHEST_FINDINGS = [
  'Lungs and airways: No nodule, mass or consolidation. No interstitial abnormality. The central airways are patent.',
  'Pleura: No effusion, thickening or pneumothorax.',
  'Mediastinum: No enlarged mediastinal, hilar or axillary lymph nodes. The oesophagus is not dilated.',
  'Heart and great vessels: Normal heart size, with no pericardial effusion. The thoracic aorta and pulmonary trunk are of normal calibre.',
];
const ABDOMEN_FINDINGS = [
  'Liver and biliary tree: Normal liver size and contour, with no focal lesion. Thin-walled gallbladder. No biliary dilatation.',
  'Pancreas, spleen and adrenals: Normal.',
  'Kidneys and bladder: No calculus, hydronephrosis or mass. Normal bladder outline.',
  'Bowel: No obstruction, wall thickening or surrounding inflammation.',
  'Pelvis: No mass or collection.',
  'Peritoneum and nodes: No free gas or fluid. No enlarged abdominal or pelvic lymph nodes.',
  'Vessels: The abdominal aorta is of normal calibre.',
];
const SKELETAL_FINDINGS =
  'Bones and soft tissues: No fracture or destructive lesion.';

export const CT_TEMPLATES: DefaultTemplate[] = [
  {
    name: 'CT head',
    modality: 'CT',
    bodyParts: 'head, brain, skull, głowa, głowy',
    technique: 'CT of the head from the skull base to the vertex.',
    findings: [
      'Brain: No haemorrhage, mass or established infarct. Grey–white matter differentiation is preserved. No midline shift.',
      'Extra-axial spaces: No collection or subarachnoid blood. The basal cisterns are patent.',
      'Ventricles: Normal in size and configuration for age.',
      'Skull: No fracture or destructive lesion.',
      'Sinuses and orbits: The imaged paranasal sinuses and mastoid air cells are clear. The imaged orbits are normal.',
    ],
    impression: 'No acute intracranial abnormality.',
  },
  {
    name: 'CT cervical spine',
    modality: 'CT',
    bodyParts: 'cervical, c spine, cspine, szyjny, szyjnego',
    technique:
      'CT from the skull base to the upper thoracic spine, reviewed in three planes.',
    findings: [
      'Alignment: Normal, including the craniocervical and cervicothoracic junctions. The facet joints are congruent.',
      'Vertebrae: No fracture or destructive lesion. Vertebral body heights are maintained.',
      'Discs and canal: Disc heights are preserved. No bony narrowing of the canal or foramina.',
      'Soft tissues: No prevertebral swelling. The imaged lung apices are clear.',
    ],
    impression: 'No fracture or malalignment of the cervical spine.',
  },
  {
    name: 'CT chest',
    modality: 'CT',
    bodyParts: CHEST_BODY_PARTS,
    technique: 'CT of the chest from the lung apices to the upper abdomen.',
    findings: [
      ...CHEST_FINDINGS,
      'Upper abdomen: No abnormality in the imaged portion.',
      SKELETAL_FINDINGS,
    ],
    impression: 'Normal CT of the chest.',
  },
  {
    name: 'CT pulmonary angiogram',
    modality: 'CT',
    bodyParts:
      'ctpa, pulmonary angiogram, pulmonary angiography, pulmonary arteries',
    technique:
      'CT of the chest with intravenous contrast, timed for the pulmonary arteries.',
    findings: [
      'Pulmonary arteries: Opacification is diagnostic. No filling defect to the subsegmental level. No sign of right heart strain.',
      ...CHEST_FINDINGS,
      SKELETAL_FINDINGS,
    ],
    impression: 'No pulmonary embolism or other acute thoracic abnormality.',
  },
  {
    name: 'CT abdomen and pelvis',
    modality: 'CT',
    bodyParts: ABDOMEN_BODY_PARTS,
    technique: 'CT from the diaphragm to the pubic symphysis.',
    findings: [...ABDOMEN_FINDINGS, 'Lung bases: Clear.', SKELETAL_FINDINGS],
    impression: 'Normal CT of the abdomen and pelvis.',
  },
  {
    name: 'CT chest, abdomen and pelvis',
    modality: 'CT',
    bodyParts: `${CHEST_BODY_PARTS}, ${ABDOMEN_BODY_PARTS}, cap, chestabdpelvis`,
    technique: 'CT from the lung apices to the pubic symphysis.',
    findings: [...CHEST_FINDINGS, ...ABDOMEN_FINDINGS, SKELETAL_FINDINGS],
    impression: 'Normal CT of the chest, abdomen and pelvis.',
  },
];
