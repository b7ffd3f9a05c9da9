import type { DefaultTemplate } from './DefaultTemplate.ts';

export const ULTRASOUND_TEMPLATES: DefaultTemplate[] = [
  {
    modality: 'US',
    bodyParts: 'abdomen, abdo, liver, gallbladder, brzuch, brzuszna, brzusznej',
    en: {
      name: 'Ultrasound abdomen',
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
    pl: {
      name: 'USG jamy brzusznej',
      technique:
        'USG przez powłoki brzuszne, opisane na podstawie zapisanych obrazów.',
      findings: [
        'Wątroba: Niepowiększona, o gładkich zarysach i prawidłowej echostrukturze. Bez zmian ogniskowych.',
        'Pęcherzyk i drogi żółciowe: Pęcherzyk cienkościenny, bez złogów. Drogi żółciowe wewnątrz- i zewnątrzwątrobowe nieposzerzone.',
        'Trzustka: W uwidocznionym zakresie bez zmian.',
        'Śledziona: Niepowiększona, o prawidłowej echostrukturze.',
        'Nerki: Obie prawidłowej wielkości, o zachowanej grubości kory. Bez zastoju, złogów i guzów.',
        'Aorta: Nieposzerzona.',
        'Jama otrzewnej: Bez wolnego płynu.',
      ],
      impression: 'Prawidłowy obraz USG jamy brzusznej.',
    },
  },
  {
    modality: 'US',
    bodyParts: 'thyroid, neck, tarczyca, tarczycy, szyja, szyi',
    en: {
      name: 'Ultrasound thyroid',
      technique: 'Ultrasound of the neck, reported from the stored images.',
      findings: [
        'Thyroid: Both lobes and the isthmus are of normal size, with uniform echotexture. No nodule or retrosternal extension.',
        'Lymph nodes: No enlarged or abnormal cervical nodes.',
      ],
      impression: 'Normal ultrasound of the thyroid.',
    },
    pl: {
      name: 'USG tarczycy',
      technique: 'USG szyi, opisane na podstawie zapisanych obrazów.',
      findings: [
        'Tarczyca: Oba płaty i cieśń prawidłowej wielkości, o jednorodnej echostrukturze. Bez guzków. Nie schodzi zamostkowo.',
        'Węzły chłonne: Bez powiększonych i nieprawidłowych węzłów szyi.',
      ],
      impression: 'Prawidłowy obraz USG tarczycy.',
    },
  },
];
