import {
  createContext,
  use,
  useEffect,
  useState,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { dismissKeyboard } from '../../services/platform/keyboard';

export type InputElement = ComponentRef<typeof TextInput>;

/** The bit of `compareDocumentPosition`, which React Native's elements have too. */
const DOCUMENT_POSITION_FOLLOWING = 4;

const InputsContext = createContext<Set<InputElement> | null>(null);

/** Enter in one of its text fields moves the focus to the next. */
export function FieldGroup({ children }: { children: ReactNode }): ReactNode {
  const [inputs] = useState(() => new Set<InputElement>());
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
): TextInputProps {
  const inputs = use(InputsContext);
  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    inputs?.add(input);
    return () => void inputs?.delete(input);
  }, [inputs, inputRef]);

  if (!inputs) return {};
  return {
    enterKeyHint: 'next',
    // The default blurs, which would close the keyboard between two fields.
    submitBehavior: 'submit',
    onSubmitEditing() {
      // A conditional field mounts after the ones below it.
      const [nextInput] = [...inputs]
        .filter((input) => isBefore(inputRef.current!, input))
        .sort((first, second) => (isBefore(first, second) ? -1 : 1));
      if (nextInput) nextInput.focus();
      else dismissKeyboard();
    },
  };
}
