import type { DefaultTemplate } from './DefaultTemplate.ts';

const VERTEBRAL_FINDINGS = {
  en: 'Alignment and vertebrae: Normal alignment, vertebral body heights and marrow signal.',
  pl: 'Ustawienie i kręgi: Ustawienie, wysokość trzonów i sygnał szpiku prawidłowe.',
};

export const MR_TEMPLATES: DefaultTemplate[] = [
  {
    modality: 'MR',
    bodyParts: 'brain, head, głowa, głowy, mózg, mózgu',
    en: {
      name: 'MR brain',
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
    pl: {
      name: 'MR głowy',
      technique:
        'Wielopłaszczyznowe, wielosekwencyjne badanie MR głowy, z obrazowaniem dyfuzyjnym.',
      findings: [
        'Mózgowie: O prawidłowym sygnale i budowie. Bez ognisk ograniczenia dyfuzji, cech krwawienia ani guza.',
        'Tylny dół czaszki: Pień mózgu i móżdżek bez zmian. Migdałki móżdżku położone prawidłowo.',
        'Układ komorowy i przestrzenie przymózgowe: O szerokości odpowiedniej do wieku. Bez zbiorników płynu.',
        'Struktury pośrodkowe: Ciało modzelowate i okolica przysadki bez zmian.',
        'Naczynia: Zjawisko wypływu sygnału w głównych naczyniach wewnątrzczaszkowych zachowane.',
        'Czaszka, zatoki i oczodoły: Sygnał szpiku prawidłowy. Zatoki przynosowe i komórki wyrostków sutkowatych powietrzne. Oczodoły bez zmian.',
      ],
      impression: 'Prawidłowy obraz MR mózgowia.',
    },
  },
  {
    modality: 'MR',
    bodyParts: 'cervical, c spine, cspine, szyjny, szyjnego',
    en: {
      name: 'MR cervical spine',
      technique: 'Sagittal and axial MRI of the cervical spine.',
      findings: [
        VERTEBRAL_FINDINGS.en,
        'Cord: Normal in calibre and signal. The craniocervical junction is normal.',
        'C2/3 to C7/T1: No disc herniation. The canal and neural foramina are patent at every level.',
        'Soft tissues: The prevertebral and paraspinal tissues are normal. The vertebral artery flow voids are preserved.',
      ],
      impression:
        'Normal MRI of the cervical spine. No cord or nerve root compression.',
    },
    pl: {
      name: 'MR kręgosłupa szyjnego',
      technique:
        'MR kręgosłupa szyjnego w płaszczyźnie strzałkowej i poprzecznej.',
      findings: [
        VERTEBRAL_FINDINGS.pl,
        'Rdzeń kręgowy: O prawidłowej szerokości i sygnale. Pogranicze czaszkowo-szyjne bez zmian.',
        'Od C2/C3 do C7/Th1: Bez przepuklin krążków międzykręgowych. Kanał kręgowy i otwory międzykręgowe niezwężone na wszystkich poziomach.',
        'Tkanki miękkie: Tkanki przedkręgowe i przykręgosłupowe bez zmian. Zjawisko wypływu sygnału w tętnicach kręgowych zachowane.',
      ],
      impression:
        'Prawidłowy obraz MR kręgosłupa szyjnego. Bez ucisku rdzenia kręgowego i korzeni nerwowych.',
    },
  },
  {
    modality: 'MR',
    bodyParts:
      'lumbar, lumbosacral, l spine, lspine, ls spine, lędźwiowy, lędźwiowego',
    en: {
      name: 'MR lumbar spine',
      technique:
        'Sagittal and axial MRI of the lumbar spine. The lowest fully formed disc is taken as L5/S1.',
      findings: [
        VERTEBRAL_FINDINGS.en,
        'Conus and cauda equina: The conus ends at a normal level and has normal signal. No cauda equina compression.',
        'L1/2 to L3/4: No disc herniation, canal stenosis or foraminal narrowing.',
        'L4/5: No disc herniation. The canal, lateral recesses and foramina are patent.',
        'L5/S1: No disc herniation. The canal, lateral recesses and foramina are patent.',
        'Soft tissues: The paraspinal tissues are normal.',
      ],
      impression: 'Normal MRI of the lumbar spine. No neural compression.',
    },
    pl: {
      name: 'MR kręgosłupa lędźwiowego',
      technique:
        'MR kręgosłupa lędźwiowego w płaszczyźnie strzałkowej i poprzecznej. Najniższy w pełni wykształcony krążek przyjęto za L5/S1.',
      findings: [
        VERTEBRAL_FINDINGS.pl,
        'Stożek rdzeniowy i ogon koński: Stożek kończy się na typowej wysokości i ma prawidłowy sygnał. Bez ucisku ogona końskiego.',
        'Od L1/L2 do L3/L4: Bez przepuklin krążków. Kanał kręgowy i otwory międzykręgowe niezwężone.',
        'L4/L5: Bez przepukliny krążka. Kanał kręgowy, zachyłki boczne i otwory międzykręgowe niezwężone.',
        'L5/S1: Bez przepukliny krążka. Kanał kręgowy, zachyłki boczne i otwory międzykręgowe niezwężone.',
        'Tkanki miękkie: Tkanki przykręgosłupowe bez zmian.',
      ],
      impression:
        'Prawidłowy obraz MR kręgosłupa lędźwiowego. Bez ucisku struktur nerwowych.',
    },
  },
  {
    modality: 'MR',
    bodyParts: 'knee, kolano, kolana, kolanowy, kolanowego',
    en: {
      name: 'MR knee',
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
    pl: {
      name: 'MR stawu kolanowego',
      technique:
        'Wielopłaszczyznowe, wielosekwencyjne badanie MR stawu kolanowego, strona {strona}.',
      findings: [
        'Łąkotki: Przyśrodkowa i boczna bez cech uszkodzenia, także w obrębie korzeni.',
        'Więzadła krzyżowe: Przednie i tylne o zachowanej ciągłości.',
        'Więzadła poboczne: Więzadło poboczne piszczelowe i struktury narożnika tylno-bocznego o zachowanej ciągłości.',
        'Aparat wyprostny: Ścięgno mięśnia czworogłowego uda i więzadło rzepki bez zmian. Rzepka ustawiona prawidłowo.',
        'Chrząstka stawowa: Zachowana we wszystkich trzech przedziałach.',
        'Kości: Bez złamań i obrzęku szpiku.',
        'Jama stawu: Bez wysięku, ciał wolnych i torbieli podkolanowej.',
      ],
      impression:
        'Prawidłowy obraz MR stawu kolanowego. Bez cech uszkodzenia łąkotek i więzadeł.',
    },
  },
];
