import type { DefaultTemplate } from './DefaultTemplate.ts';

const VERTEBRAL_FINDINGS =
  'Alignment and vertebrae: Normal alignment, vertebral body heights and marrow signal.';

export const MR_TEMPLATES: DefaultTemplate[] = [
  {
    name: 'MR brain',
    modality: 'MR',
    bodyParts: 'brain, head, głowa, głowy, mózg, mózgu',
    technique:
      'Multiplanar, multisequence MRI of the brain, including diffusion-weighted imaging.',
    findings: [
      'Brain: Normal signal and morphology. No restricted diffusion, haemorrhage or mass.',
      'Posterior fossa: The brainstem and cerebellum are normal. The cerebellar tonsils are normally positioned.',
      'Ventricles and extra-axial spaces: Normal for age. No collection.',
      'Midline structures: The corpus callosum and pituitary region are normal.',
      'Vessels: The major intracranial flow voids are preserved.',
      'Skull, sinuses and orbits: Normal marrow signal. The paranasal sinuses and mastoid air cells are clear. The orbits are normal.',
    ],
    impression: 'Normal MRI of the brain.',
  },
  {
    name: 'MR cervical spine',
    modality: 'MR',
    bodyParts: 'cervical, c spine, cspine, szyjny, szyjnego',
    technique: 'Sagittal and axial MRI of the cervical spine.',
    findings: [
      VERTEBRAL_FINDINGS,
      'Cord: Normal in calibre and signal. The craniocervical junction is normal.',
      'C2/3 to C7/T1: No disc herniation. The canal and neural foramina are patent at every level.',
      'Soft tissues: The prevertebral and paraspinal tissues are normal. The vertebral artery flow voids are preserved.',
    ],
    impression:
      'Normal MRI of the cervical spine. No cord or nerve root compression.',
  },
  {
    name: 'MR lumbar spine',
    modality: 'MR',
    bodyParts:
      'lumbar, lumbosacral, l spine, lspine, ls spine, lędźwiowy, lędźwiowego',
    technique:
      'Sagittal and axial MRI of the lumbar spine. The lowest fully formed disc is taken as L5/S1.',
    findings: [
      VERTEBRAL_FINDINGS,
      'Conus and cauda equina: The conus ends at a normal level and has normal signal. No cauda equina compression.',
      'L1/2 to L3/4: No disc herniation, canal stenosis or foraminal narrowing.',
      'L4/5: No disc herniation. The canal, lateral recesses and foramina are patent.',
      'L5/S1: No disc herniation. The canal, lateral recesses and foramina are patent.',
      'Soft tissues: The paraspinal tissues are normal.',
    ],
    impression: 'Normal MRI of the lumbar spine. No neural compression.',
  },
  {
    name: 'MR knee',
    modality: 'MR',
    bodyParts: 'knee, kolano, kolana, kolanowy, kolanowego',
    technique: 'Multiplanar, multisequence MRI of the {side} knee.',
    findings: [
      'Menisci: The medial and lateral menisci are intact, including their roots.',
      'Cruciate ligaments: The anterior and posterior cruciate ligaments are intact.',
      'Collateral ligaments: The medial collateral ligament and the posterolateral corner are intact.',
      'Extensor mechanism: The quadriceps and patellar tendons are normal. The patella is normally aligned.',
      'Cartilage: Preserved in all three compartments.',
      'Bones: No fracture or marrow oedema.',
      'Joint: No effusion, loose body or popliteal cyst.',
    ],
    impression: 'Normal MRI of the knee. No meniscal or ligamentous injury.',
  },
];
