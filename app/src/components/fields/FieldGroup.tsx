import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInputProps } from 'react-native';
import { closeOnScreenKeyboard, focusInput } from './inputFocus';
import type { InputElement, InputState } from './types.ts';

/** The bit of `compareDocumentPosition`, which React Native's elements have too. */
const DOCUMENT_POSITION_FOLLOWING = 4;

const InputsContext = createContext<Map<InputElement, InputState> | null>(null);

/** Enter in one of its text fields moves the focus to the next. */
export function FieldGroup({ children }: { children: ReactNode }): ReactNode {
  const [inputs] = useState(() => new Map<InputElement, InputState>());
  return <InputsContext value={inputs}>{children}</InputsContext>;
}

function isBefore(first: InputElement, second: InputElement): boolean {
  return Boolean(
    first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING,
  );
}

/** Adds an input to the nearest FieldGroup. Returns the props that make its Enter key advance. */
export function useFieldGroup(
  inputRef: RefObject<InputElement | null>,
  { isMultiline, textLength }: InputState,
): TextInputProps {
  const inputs = use(InputsContext);
  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    inputs?.set(input, { isMultiline, textLength });
    return () => void inputs?.delete(input);
  }, [inputs, inputRef, isMultiline, textLength]);

  if (!inputs || isMultiline) return {};
  return {
    enterKeyHint: 'next',
    // The default blurs, which would close the keyboard between two fields.
    submitBehavior: 'submit',
    onSubmitEditing() {
      const currentInput = inputRef.current!;
      // A conditional field mounts after the ones below it.
      const [nextEntry] = [...inputs]
        .filter(([input]) => isBefore(currentInput, input))
        .sort(([first], [second]) => (isBefore(first, second) ? -1 : 1));
      if (nextEntry) focusInput(...nextEntry);
      else closeOnScreenKeyboard(currentInput);
    },
  };
}
