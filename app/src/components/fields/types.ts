import type { ComponentRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type InputElement = ComponentRef<typeof TextInput>;

export interface InputState {
  isMultiline: boolean;
  textLength: number;
}

export type SelectionProps = Pick<
  TextInputProps,
  'selectTextOnFocus' | 'onFocus'
>;
