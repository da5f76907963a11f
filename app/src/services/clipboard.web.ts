import {attempt} from './attempt';
import type {CopyText} from './types';

export const copyText: CopyText = text =>
  attempt(() => navigator.clipboard.writeText(text));
