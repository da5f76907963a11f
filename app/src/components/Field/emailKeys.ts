/** The keyboard and autofill of an email field. */
export const emailKeys = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
