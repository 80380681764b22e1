import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard, capitalization and autofill hint of each kind of field. */
export const FIELD_KINDS = {
  text: { autoCapitalize: 'sentences', autoComplete: 'off' },
  lowercase: { autoCapitalize: 'none', autoComplete: 'off' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  personName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  organization: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'organization' },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  url: { ...VERBATIM, keyboardType: 'url', autoComplete: 'url' },
  // iOS number pads have no return key; they show a Done bar only when returnKeyType is set to done.
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel', returnKeyType: 'done' },
  decimal: {
    keyboardType: 'decimal-pad',
    autoComplete: 'off',
    returnKeyType: 'done',
    selectTextOnFocus: true,
  },
  integer: {
    keyboardType: 'number-pad',
    autoComplete: 'off',
    returnKeyType: 'done',
    selectTextOnFocus: true,
  },
  address: { multiline: true, autoCapitalize: 'words', autoComplete: 'street-address' },
  multiline: { multiline: true, autoCapitalize: 'sentences', autoComplete: 'off' },
} as const satisfies Record<string, TextInputProps>;

export type FieldKind = keyof typeof FIELD_KINDS;
