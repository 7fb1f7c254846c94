import type { ComponentType } from 'react';
import { createContext } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native';

/** The input component that `TextField` renders. `Sheet` supplies its keyboard-aware one. */
export const TextInputContext = createContext<{ Input: ComponentType<TextInputProps> }>({
  Input: TextInput,
});
