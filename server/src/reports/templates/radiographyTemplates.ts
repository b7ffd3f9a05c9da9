import type { DefaultTemplate } from './DefaultTemplate.ts';

export const RADIOGRAPHY_TEMPLATES: DefaultTemplate[] = [
  {
    modality: 'DX',
    bodyParts: 'chest, thorax, cxr, lung, lungs, klatka, klatki, płuca, płuc',
    en: {
      name: 'Chest X-ray',
      technique: 'Radiography of the chest.',
      findings: [
        'Lungs: Clear and normally expanded. No consolidation, nodule or oedema.',
        'Pleura: No effusion or pneumothorax.',
        'Heart and mediastinum: Normal heart size. The mediastinal and hilar contours are normal.',
        'Bones and soft tissues: No displaced fracture or destructive lesion.',
      ],
      impression: 'Normal chest radiograph.',
    },
    pl: {
      name: 'RTG klatki piersiowej',
      technique: 'Zdjęcie RTG klatki piersiowej.',
      findings: [
        'Płuca: Prawidłowo powietrzne i rozprężone. Bez zagęszczeń miąższowych, guzków i cech obrzęku.',
        'Jamy opłucnowe: Bez płynu i odmy.',
        'Serce i śródpiersie: Sylwetka serca niepowiększona. Zarysy śródpiersia i wnęk prawidłowe.',
        'Kości i tkanki miękkie: Bez złamań z przemieszczeniem i zmian destrukcyjnych.',
      ],
      impression: 'Prawidłowy obraz RTG klatki piersiowej.',
    },
  },
  {
    modality: 'DX',
    bodyParts:
      'shoulder, humerus, elbow, forearm, wrist, hand, finger, thumb, hip, femur, knee, tibia, ankle, foot, toe, bark, barku, łokieć, łokcia, nadgarstek, nadgarstka, ręka, ręki, biodro, biodra, kolano, kolana, kolanowy, skokowy, stopa, stopy',
    en: {
      name: 'Limb X-ray',
      technique: 'Radiography of the requested region of the {side} limb.',
      findings: [
        'Bones: No fracture, periosteal reaction or focal lesion. Normal bone density.',
        'Joints: Normal alignment. The joint spaces are preserved, with no erosion.',
        'Soft tissues: No swelling or radiopaque foreign body.',
      ],
      impression: 'No fracture or dislocation.',
    },
    pl: {
      name: 'RTG kończyny',
      technique: 'Zdjęcie RTG zleconej okolicy kończyny, strona {strona}.',
      findings: [
        'Kości: Bez złamań, odczynów okostnowych i zmian ogniskowych. Uwapnienie prawidłowe.',
        'Stawy: Ustawienie prawidłowe. Szpary stawowe zachowane, bez nadżerek.',
        'Tkanki miękkie: Bez obrzęku i cieniujących ciał obcych.',
      ],
      impression: 'Bez cech złamania i zwichnięcia.',
    },
  },
  {
    modality: 'MG',
    bodyParts: 'breast, breasts, pierś, piersi',
    en: {
      name: 'Mammography',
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
    pl: {
      name: 'Mammografia',
      technique: 'Zdjęcia obu piersi w projekcjach CC i MLO.',
      findings: [
        'Budowa piersi: Kategoria gęstości według BI-RADS [a/b/c/d].',
        'Pierś prawa: Bez guzków, zaburzeń architektury i podejrzanych zwapnień.',
        'Pierś lewa: Bez guzków, zaburzeń architektury i podejrzanych zwapnień.',
        'Skóra i doły pachowe: Bez pogrubienia skóry, wciągnięcia brodawek i nieprawidłowych węzłów chłonnych.',
      ],
      impression:
        'Bez mammograficznych cech procesu złośliwego. BI-RADS 1: wynik ujemny.\nZalecane rutynowe badania przesiewowe.',
    },
  },
];
