import type { TextInputProps } from 'react-native';

/** For staff IDs, plates and fleet numbers, which the server stores in upper case. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: 40,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

/** The password is another person's, so the phone must not offer to save it. */
export const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: 200,
  secureTextEntry: true,
} satisfies TextInputProps;
