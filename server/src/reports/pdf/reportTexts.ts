import type { Language } from '@sagitta/core/auth/schemas.ts';

const ENGLISH_TEXTS = {
  locale: 'en-GB',
  title: 'Radiology report',
  statuses: {
    preliminary: 'Preliminary report',
    final: 'Final report',
    addended: 'Final report with addendum',
  },
  preliminary: 'Preliminary',
  preliminaryNotice: 'This report is preliminary. The final report may differ.',
  enteredInError: 'Entered in error',
  enteredInErrorNotice:
    'This report has been withdrawn. Do not use it for the care of this patient.',
  version: 'Version',
  mrn: 'MRN',
  born: 'Born',
  sexes: { F: 'Female', M: 'Male', O: 'Other sex', U: 'Sex unknown' },
  accessionNumber: 'Accession',
  studyDate: 'Study date',
  referrer: 'Referred by',
  afterHoursPhone: 'After hours',
  addendum: 'Addendum',
  aiSuggested: 'AI-suggested',
  signedBy: 'Electronically signed by',
  keyImages: 'Key images',
  keyImageNotice: 'For illustration, not for diagnosis.',
  omittedKeyImages: 'Key images not printed',
  series: 'Series',
  image: 'Image',
};

export type ReportTexts = typeof ENGLISH_TEXTS;

export const REPORT_TEXTS: Record<Language, ReportTexts> = {
  en: ENGLISH_TEXTS,
  pl: {
    locale: 'pl-PL',
    title: 'Opis badania radiologicznego',
    statuses: {
      preliminary: 'Opis wstępny',
      final: 'Opis ostateczny',
      addended: 'Opis ostateczny z aneksem',
    },
    preliminary: 'Opis wstępny',
    preliminaryNotice:
      'To jest opis wstępny. Opis ostateczny może się od niego różnić.',
    enteredInError: 'Wprowadzono omyłkowo',
    enteredInErrorNotice:
      'Ten opis został wycofany. Nie należy go używać w leczeniu tego pacjenta.',
    version: 'Wersja',
    mrn: 'MRN',
    born: 'Ur.',
    sexes: { F: 'Kobieta', M: 'Mężczyzna', O: 'Inna płeć', U: 'Płeć nieznana' },
    accessionNumber: 'Nr badania',
    studyDate: 'Data badania',
    referrer: 'Lekarz kierujący:',
    afterHoursPhone: 'Telefon dyżurny',
    addendum: 'Aneks',
    aiSuggested: 'Sugestia AI',
    signedBy: 'Podpis elektroniczny:',
    keyImages: 'Obrazy kluczowe',
    keyImageNotice: 'Obrazy poglądowe, nie do celów diagnostycznych.',
    omittedKeyImages: 'Niewydrukowane obrazy kluczowe',
    series: 'Seria',
    image: 'Obraz',
  },
};
