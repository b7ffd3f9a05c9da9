import type { Language } from '@sagitta/core/auth/schemas.ts';

export interface NormalityPatterns {
  /** A list after a negation is not split, which would turn its later items into findings. */
  clauseBoundary: RegExp;
  /** "Normal study with", before what may be an abnormality. It captures the next character. */
  normalStudyPrefix: RegExp;
  claims: RegExp[];
  /** A clause that matches one may state an abnormality: after a conjunction, or as the absence of something normal. */
  exceptions: RegExp[];
}

export const NORMALITY_PATTERNS: Record<Language, NormalityPatterns> = {
  en: {
    clauseBoundary:
      /(?<=[.;!]) |(?<=,) (?=otherwise|no |\d|there (?:is|are) )/i,
    normalStudyPrefix:
      /^(?:(?:this is |an? |otherwise |essentially |grossly )*(?:normal|unremarkable|negative) (?:[\w-]+ ){0,2}(?:study|exam|examination|scan|radiograph|x-ray|CT|MRI?)(?: of the \w+)?|(?:the |this )?(?:study|exam|examination|scan) (?:is|appears) (?:\w+ )?(?:normal|unremarkable|negative)),? (?:but(?: for)?|except(?: for)?|apart from|other than|besides|with) (\S)/i,
    claims: [
      /^(an? |otherwise |essentially |grossly )*(normal|unremarkable|negative)(?![-\w])/i,
      /^(there (is|are) )?(no|nothing)\b.*\b(abnormal|finding|patholog|disease|process)/i,
      /\b(is|are|appears?|looks?|otherwise|study|exam|examination|scan) (an? |essentially |grossly )*(normal|unremarkable|negative)(?![-\w])/i,
      /\bwithin normal limits\b/i,
    ],
    exceptions: [
      /\b(but|except|apart from|other than|besides|with(?! no\b))\b/i,
      /\bno (\w+ )?(union|healing|flow|perfusion|opacification|regression|resolution|improvement) (of|in|at) /i,
    ],
  },
  pl: {
    // A full stop after an abbreviation, as in "ok. 8 mm", ends no sentence.
    clauseBoundary:
      /(?<=[.;!])(?<!\b(?:ok|np|tj|wym)\.| śr\.) |(?<=,) (?=poza tym|pozostał|bez |brak |nie (?:stwierdz|uwidoczn)|widoczn|obecn|\d)/iu,
    normalStudyPrefix:
      /^(?:(?:prawidłow|normaln)[ye] (?:obraz|badanie|wynik)(?: \p{L}+){0,4}?|(?:obraz|badanie|wynik)(?: \p{L}+){0,4}? (?:(?:prawidłow|normaln)[ye]|w normie|w granicach normy)),? (?:ale|jednak|natomiast|jedynie) (\S)/iu,
    claims: [
      /^(poza tym )?(prawidłow|normaln)[ye] (obraz|badanie|wynik|zdjęcie|radiogram|TK|MR|RTG|USG)/iu,
      /(^| )(prawidłow[yae]|normaln[yae]|w normie|w granicach normy)[.,;!]?$/iu,
      /^(poza tym )?(bez|brak|nie (stwierdz|uwidoczn|wykaza|widać|ma )).*( nieprawidłow| patolog| odchyle| chorob| zmian[.,;!]?$)/iu,
      // Another subject may be a lesion, for which "bez zmian" means unchanged.
      /^(poza tym|pozostał\p{L}+|obraz|badanie|wynik|TK|MR|RTG|USG)( \p{L}+){0,4} bez (\p{L}+ ){0,2}(zmian( \p{L}+)?|odchyleń( od normy)?|nieprawidłowości|patologii)[.,;!]?$/iu,
    ],
    exceptions: [
      // Polish joins statements with a comma or "z" where English needs a verb.
      /, \S|(^| )(ale|jednak|natomiast|jedynie|oprócz|poza(?! tym)|ze?|niż) |nie (jest|są) /iu,
      /(bez|brak|nie \p{L}+) (cech )?(zrostu|gojenia|ciągłości|przepływu|perfuzji|zakontrastowania|regresji|poprawy) /iu,
    ],
  },
};
