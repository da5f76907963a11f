import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {Refused} from '@steka/core';
import * as z from 'zod';
import {OperatorError} from '../platform/operatorError.ts';
import {offenceTest} from './filter.ts';
import {joinLists, wordList, type WordList} from './wordList.ts';
import words from './words.json' with {type: 'json'};

const builtIn = wordList.parse(words);
let test = offenceTest(builtIn);

function readWordList(file: string): WordList {
  try {
    return wordList.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    const cause =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(`${file} cannot be used.\n${cause}`);
  }
}

/** Adds the words of `screening.json` in the data folder, if it is there, to the built-in ones. */
export function addOperatorWords(dataDir: string): void {
  const file = join(dataDir, 'screening.json');
  if (existsSync(file)) {
    test = offenceTest(joinLists(builtIn, readWordList(file)));
  }
}

export const isOffensive = (text: string): boolean => test(text);

/** Refuses the first of these texts that is offensive, naming its field. */
export function screen(texts: Record<string, string | null | undefined>): void {
  for (const [field, text] of Object.entries(texts)) {
    if (text && isOffensive(text)) {
      throw new Refused({code: 'rephrase', field});
    }
  }
}
