import { expect, test } from 'vitest';
import { removeNormalityClaims } from './removeNormalityClaims.ts';

test.each([
  ['Normal CT of the chest.', ''],
  ['This is a normal study with no acute findings.', ''],
  ['No acute cardiopulmonary abnormality.', ''],
  ['Appearances are within normal limits', ''],
  ['An 8.5 mm nodule, otherwise unremarkable.', 'An 8.5 mm nodule.'],
  ['The study appears normal. Small left effusion.', 'Small left effusion.'],
  ['Normal chest radiograph with mild scoliosis.', 'Mild scoliosis.'],
  ['The study is normal apart from a nodule.', 'A nodule.'],
  ['The heart is normal and there is a 2 cm mass.', 'there is a 2 cm mass.'],
  ['Prawidłowy obraz TK klatki piersiowej.', ''],
  ['No flow abnormality.', ''],
  ['Badanie w granicach normy', ''],
  ['Obraz mózgowia bez zmian.', ''],
  ['Nie stwierdzono istotnych nieprawidłowości.', ''],
  ['Bez cech ostrej patologii wewnątrzczaszkowej.', ''],
  ['Guzek śr. ok. 8 mm, poza tym bez zmian.', 'Guzek śr. ok. 8 mm.'],
  ['Serce prawidłowe. Płyn w opłucnej.', 'Płyn w opłucnej.'],
  ['Obraz prawidłowy, jedynie niewielka skolioza.', 'Niewielka skolioza.'],
])('turns "%s" into "%s"', (text, expected) => {
  expect(removeNormalityClaims(text)).toBe(expected);
});

test.each([
  'Loss of the normal cervical lordosis.',
  'The heart is larger than normal.',
  'Normal-sized liver containing a 2 cm mass.',
  'The lungs are normal except for a nodule.',
  'No effusion, 8 mm nodule suspicious for metastatic disease.',
  'The marrow signal is abnormal.',
  'No union of the pathological fracture.',
  'No flow in the abnormally dilated vein.',
  'No regression of the metastatic disease.',
  'Brak zrostu w miejscu złamania patologicznego.',
  'Brak przepływu w patologicznie poszerzonej żyle.',
  'Bez regresji zmian.',
  'Sygnał szpiku jest nieprawidłowy.',
  'Zarys śródpiersia nie jest prawidłowy.',
  'Zniesienie prawidłowej lordozy szyjnej.',
  'Serce większe niż w normie.',
  'Poza guzkiem w płacie górnym obraz płuc prawidłowy.',
  'Guzek 8 mm, serce prawidłowe.',
  'Bez wysięku, guzek podejrzany o zmianę patologiczną.',
  'Guzek w płacie górnym bez zmian.',
  'Złamanie obojczyka bez innych nieprawidłowości.',
])('keeps "%s"', (text) => {
  expect(removeNormalityClaims(text)).toBe(text);
});
