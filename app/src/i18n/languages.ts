/** Each in its own words, so that it can be found from the other. */
export const languages = [
  {value: 'el', label: 'Ελληνικά'},
  {value: 'en', label: 'English'},
] as const;
