/** A pattern for one of these. With no choices it matches nothing. */
export const anyOf = (choices: string[]): string =>
  choices.length > 0 ? `(?:${choices.join('|')})` : '(?:(?!))';
