import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS: TextInputProps = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const NAME_INPUT_PROPS: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };
