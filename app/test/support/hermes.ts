/** So that code which needs these fails in a test, as it would on a phone. */
export function leaveOutWhatHermesLacks(world: typeof globalThis): void {
  for (const name of [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ]) {
    Reflect.deleteProperty(world.Intl, name);
  }
  Reflect.deleteProperty(world, 'crypto');
  Reflect.deleteProperty(world, 'Iterator');
  Reflect.deleteProperty(world.Array, 'fromAsync');
  Reflect.deleteProperty(world.Array.prototype, 'toSorted');
}
