import type { TextInputProps } from 'react-native';

/** Makes an input wrap a long value, which stays a single line: Return submits, and a pasted line break is a space. */
export const createWrappingInputProps = (onChangeText: (text: string) => void): TextInputProps => ({
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
  onChangeText: (text) => onChangeText(text.replace(/[\r\n]+/g, ' ')),
});
