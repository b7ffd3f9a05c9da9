import type { DefaultTemplate } from './DefaultTemplate.ts';

const CHEST_BODY_PARTS =
  'chest, thorax, lung, lungs, klatka, klatki, płuca, płuc';
const ABDOMEN_BODY_PARTS =
  'abdomen, abdo, pelvis, abdomenpelvis, brzuch, brzuszna, brzusznej, miednica, miednicy';

const CHEST_FINDINGS = {
  en: [
    'Lungs and airways: No nodule, mass or consolidation. No interstitial abnormality. The central airways are patent.',
    'Pleura: No effusion, thickening or pneumothorax.',
    'Mediastinum: No enlarged mediastinal, hilar or axillary lymph nodes. The oesophagus is not dilated.',
    'Heart and great vessels: Normal heart size, with no pericardial effusion. The thoracic aorta and pulmonary trunk are of normal calibre.',
  ],
  pl: [
    'Płuca i drogi oddechowe: Bez guzków, guzów i zagęszczeń miąższowych. Bez zmian śródmiąższowych. Tchawica i duże oskrzela drożne.',
    'Jamy opłucnowe: Bez płynu, pogrubienia opłucnej i odmy.',
    'Śródpiersie: Węzły chłonne śródpiersia, wnęk i dołów pachowych niepowiększone. Przełyk nieposzerzony.',
    'Serce i duże naczynia: Serce niepowiększone, bez płynu w worku osierdziowym. Aorta piersiowa i pień płucny nieposzerzone.',
  ],
};
const ABDOMEN_FINDINGS = {
  en: [
    'Liver and biliary tree: Normal liver size and contour, with no focal lesion. Thin-walled gallbladder. No biliary dilatation.',
    'Pancreas, spleen and adrenals: Normal.',
    'Kidneys and bladder: No calculus, hydronephrosis or mass. Normal bladder outline.',
    'Bowel: No obstruction, wall thickening or surrounding inflammation.',
    'Pelvis: No mass or collection.',
    'Peritoneum and nodes: No free gas or fluid. No enlarged abdominal or pelvic lymph nodes.',
    'Vessels: The abdominal aorta is of normal calibre.',
  ],
  pl: [
    'Wątroba i drogi żółciowe: Wątroba niepowiększona, o gładkich zarysach, bez zmian ogniskowych. Pęcherzyk żółciowy cienkościenny. Drogi żółciowe nieposzerzone.',
    'Trzustka, śledziona i nadnercza: Bez zmian.',
    'Nerki i pęcherz moczowy: Bez złogów, zastoju i guzów. Zarysy pęcherza prawidłowe.',
    'Jelita: Bez cech niedrożności, pogrubienia ścian i okolicznych zmian zapalnych.',
    'Miednica: Bez guzów i zbiorników płynu.',
    'Otrzewna i węzły chłonne: Bez wolnego gazu i płynu. Węzły chłonne jamy brzusznej i miednicy niepowiększone.',
    'Naczynia: Aorta brzuszna nieposzerzona.',
  ],
};
const SKELETAL_FINDINGS = {
  en: 'Bones and soft tissues: No fracture or destructive lesion.',
  pl: 'Kości i tkanki miękkie: Bez złamań i zmian destrukcyjnych.',
};

export const CT_TEMPLATES: DefaultTemplate[] = [
  {
    modality: 'CT',
    bodyParts: 'head, brain, skull, głowa, głowy',
    en: {
      name: 'CT head',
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
    pl: {
      name: 'TK głowy',
      technique: 'TK głowy od podstawy czaszki do sklepienia.',
      findings: [
        'Mózgowie: Bez cech krwawienia, guza ani dokonanego zawału. Zróżnicowanie istoty szarej i białej zachowane. Struktury pośrodkowe nieprzemieszczone.',
        'Przestrzenie przymózgowe: Bez zbiorników płynu i krwi podpajęczynówkowej. Zbiorniki podstawy mózgu zachowane.',
        'Układ komorowy: Symetryczny, o szerokości odpowiedniej do wieku.',
        'Kości czaszki: Bez złamań i zmian destrukcyjnych.',
        'Zatoki i oczodoły: Objęte badaniem zatoki przynosowe i komórki wyrostków sutkowatych powietrzne. Objęte badaniem oczodoły bez zmian.',
      ],
      impression: 'Bez cech ostrej patologii wewnątrzczaszkowej.',
    },
  },
  {
    modality: 'CT',
    bodyParts: 'cervical, c spine, cspine, szyjny, szyjnego',
    en: {
      name: 'CT cervical spine',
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
    pl: {
      name: 'TK kręgosłupa szyjnego',
      technique:
        'TK od podstawy czaszki do górnego odcinka kręgosłupa piersiowego, ocena w trzech płaszczyznach.',
      findings: [
        'Ustawienie: Prawidłowe, także na pograniczu czaszkowo-szyjnym i szyjno-piersiowym. Stawy międzywyrostkowe ustawione prawidłowo.',
        'Kręgi: Bez złamań i zmian destrukcyjnych. Wysokość trzonów zachowana.',
        'Krążki międzykręgowe i kanał kręgowy: Wysokość krążków zachowana. Bez kostnego zwężenia kanału i otworów międzykręgowych.',
        'Tkanki miękkie: Przestrzeń przedkręgowa nieposzerzona. Objęte badaniem szczyty płuc bez zmian.',
      ],
      impression: 'Bez złamań i przemieszczeń w kręgosłupie szyjnym.',
    },
  },
  {
    modality: 'CT',
    bodyParts: CHEST_BODY_PARTS,
    en: {
      name: 'CT chest',
      technique: 'CT of the chest from the lung apices to the upper abdomen.',
      findings: [
        ...CHEST_FINDINGS.en,
        'Upper abdomen: No abnormality in the imaged portion.',
        SKELETAL_FINDINGS.en,
      ],
      impression: 'Normal CT of the chest.',
    },
    pl: {
      name: 'TK klatki piersiowej',
      technique: 'TK klatki piersiowej od szczytów płuc do nadbrzusza.',
      findings: [
        ...CHEST_FINDINGS.pl,
        'Nadbrzusze: W zakresie objętym badaniem bez zmian.',
        SKELETAL_FINDINGS.pl,
      ],
      impression: 'Prawidłowy obraz TK klatki piersiowej.',
    },
  },
  {
    modality: 'CT',
    bodyParts:
      'ctpa, pulmonary angiogram, pulmonary angiography, pulmonary arteries, tętnice płucne, tętnic płucnych',
    en: {
      name: 'CT pulmonary angiogram',
      technique:
        'CT of the chest with intravenous contrast, timed for the pulmonary arteries.',
      findings: [
        'Pulmonary arteries: Opacification is diagnostic. No filling defect to the subsegmental level. No sign of right heart strain.',
        ...CHEST_FINDINGS.en,
        SKELETAL_FINDINGS.en,
      ],
      impression: 'No pulmonary embolism or other acute thoracic abnormality.',
    },
    pl: {
      name: 'Angio-TK tętnic płucnych',
      technique:
        'TK klatki piersiowej po dożylnym podaniu środka kontrastowego, w fazie tętnic płucnych.',
      findings: [
        'Tętnice płucne: Zakontrastowanie diagnostyczne. Bez ubytków wypełnienia do poziomu gałęzi subsegmentalnych. Bez cech przeciążenia prawej komory serca.',
        ...CHEST_FINDINGS.pl,
        SKELETAL_FINDINGS.pl,
      ],
      impression:
        'Bez cech zatorowości płucnej i innej ostrej patologii klatki piersiowej.',
    },
  },
  {
    modality: 'CT',
    bodyParts: ABDOMEN_BODY_PARTS,
    en: {
      name: 'CT abdomen and pelvis',
      technique: 'CT from the diaphragm to the pubic symphysis.',
      findings: [
        ...ABDOMEN_FINDINGS.en,
        'Lung bases: Clear.',
        SKELETAL_FINDINGS.en,
      ],
      impression: 'Normal CT of the abdomen and pelvis.',
    },
    pl: {
      name: 'TK jamy brzusznej i miednicy',
      technique: 'TK od przepony do spojenia łonowego.',
      findings: [
        ...ABDOMEN_FINDINGS.pl,
        'Podstawy płuc: Bez zmian.',
        SKELETAL_FINDINGS.pl,
      ],
      impression: 'Prawidłowy obraz TK jamy brzusznej i miednicy.',
    },
  },
  {
    modality: 'CT',
    bodyParts: `${CHEST_BODY_PARTS}, ${ABDOMEN_BODY_PARTS}, cap, chestabdpelvis`,
    en: {
      name: 'CT chest, abdomen and pelvis',
      technique: 'CT from the lung apices to the pubic symphysis.',
      findings: [
        ...CHEST_FINDINGS.en,
        ...ABDOMEN_FINDINGS.en,
        SKELETAL_FINDINGS.en,
      ],
      impression: 'Normal CT of the chest, abdomen and pelvis.',
    },
    pl: {
      name: 'TK klatki piersiowej, jamy brzusznej i miednicy',
      technique: 'TK od szczytów płuc do spojenia łonowego.',
      findings: [
        ...CHEST_FINDINGS.pl,
        ...ABDOMEN_FINDINGS.pl,
        SKELETAL_FINDINGS.pl,
      ],
      impression:
        'Prawidłowy obraz TK klatki piersiowej, jamy brzusznej i miednicy.',
    },
  },
];
