import { useState, type ReactNode } from 'react';
import { formatWithMask, type MaskArray } from 'react-native-mask-input';
import { isAppendedCharacter } from './isAppendedCharacter.ts';
import { TextField, type TextFieldProps } from './TextField.tsx';

/** How a value is written as groups of digits. */
export interface DigitFormat {
  groupLengths: number[];
  separator: string;
  /** Returns text that is no value unchanged. */
  formatValue: (value: string) => string;
  parseText: (text: string) => string | null;
}

export interface MaskedFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  /** While the text doesn't parse, it is that text, which validation refuses. */
  value: string;
  onChange: (value: string) => void;
}

function applyMask(
  text: string,
  { groupLengths, separator }: DigitFormat,
): string {
  const mask: MaskArray = groupLengths
    .flatMap((length) => [separator, ...Array.from({ length }, () => /\d/)])
    .slice(1);
  // A separator after one digit completes that group: 3/ becomes 03/. After
  // the last group it is ignored, or the space in "115 pm" would make 11:05.
  const paddedText = text
    .normalize('NFKC')
    .split(/\D+/, groupLengths.length)
    .join(separator)
    .replace(/\b\d(?=\D)/g, '0$&');
  return formatWithMask({ text: paddedText, mask }).masked;
}

/** Inserts separators as digits are typed, and accepts any pasted text that `format` parses. */
export function MaskedField({
  format,
  value,
  onChange,
  onBlur,
  ...props
}: MaskedFieldProps & { format: DigitFormat }): ReactNode {
  const [draft, setDraft] = useState<{ text: string; value: string }>();
  const text = draft?.value === value ? draft.text : format.formatValue(value);

  function handleChangeText(typedText: string): void {
    const nextText =
      isAppendedCharacter(text, typedText) && !/\p{L}/u.test(typedText)
        ? applyMask(typedText, format)
        : typedText;
    const parsedValue = format.parseText(nextText);
    const nextValue = parsedValue ?? nextText;
    const isPasted = parsedValue !== null && text === '';
    setDraft(isPasted ? undefined : { text: nextText, value: nextValue });
    onChange(nextValue);
  }

  return (
    <TextField
      inputMode="numeric"
      maxLength={40}
      value={text}
      onChangeText={handleChangeText}
      onBlur={(event) => {
        setDraft(undefined);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
