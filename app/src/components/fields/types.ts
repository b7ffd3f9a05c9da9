import type { ComponentRef } from 'react';
import type { TextInput } from 'react-native';

export type InputElement = ComponentRef<typeof TextInput>;

export interface InputState {
  isMultiline: boolean;
  textLength: number;
}
