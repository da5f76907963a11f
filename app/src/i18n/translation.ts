/** The same keys as the English topic, so a missing or stray string fails the type check. */
export type Translation<Topic> = {
  [Key in keyof Topic]: Topic[Key] extends string
    ? string
    : Translation<Topic[Key]>;
};
