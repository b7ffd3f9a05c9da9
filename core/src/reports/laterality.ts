import { foldText } from '../text/foldText.ts';

export type Side = 'left' | 'right';

// English and Polish, matched against folded text.
const POLISH_ENDING = '(?:y|a|e|ej|ego|emu|ym|ymi|ych|ostronn\\w+)';
const SIDE_PATTERNS: Record<Side, RegExp> = {
  left: new RegExp(`\\b(?:left|lt|lew${POLISH_ENDING}(?! bod))\\b`),
  right: new RegExp(`\\b(?:right|rt|praw${POLISH_ENDING})\\b`),
};
const BILATERAL_PATTERN = /\b(?:bilateral\w*|both|obu\w*|oba|obie)\b/;

export function mentionsSide(text: string, side: Side): boolean {
  return SIDE_PATTERNS[side].test(foldText(text));
}

/** Returns the side if `text` names exactly one. */
export function findOnlySide(text: string): Side | undefined {
  const isLeft = mentionsSide(text, 'left');
  if (isLeft === mentionsSide(text, 'right')) return undefined;
  if (BILATERAL_PATTERN.test(foldText(text))) return undefined;
  return isLeft ? 'left' : 'right';
}

/** Also reads the initial in "Knee L" or "(R) wrist", but not in "L spine". */
export function findBodyPartSide(bodyPart: string): Side | undefined {
  const text = bodyPart.replaceAll('_', ' ');
  if (/spine|kregoslup|\bl\W?s\b/.test(foldText(text)))
    return findOnlySide(text);
  return findOnlySide(
    foldText(text).replace(/\bl\b/, 'left').replace(/\br\b/, 'right'),
  );
}
