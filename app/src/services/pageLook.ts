import type {Locale} from '@steka/core';

/** Tells the page around the app its language and scheme. A phone has no such page. */
export function followLook(_locale: Locale, _scheme: 'dark' | 'light'): void {}
