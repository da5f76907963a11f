import {Refused} from '@steka/core';
import {offenceTest} from './filter.ts';
import {wordList} from './wordList.ts';
import builtIn from './words.json' with {type: 'json'};

export const isOffensive = offenceTest(wordList.parse(builtIn));

/** Refuses the first of these texts that is offensive, naming its field. */
export function screen(texts: Record<string, string | null | undefined>): void {
  for (const [field, text] of Object.entries(texts)) {
    if (text && isOffensive(text)) {
      throw new Refused({code: 'rephrase', field});
    }
  }
}
