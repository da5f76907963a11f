import Clipboard from '@react-native-clipboard/clipboard';
import {attempt} from './attempt';
import type {CopyText} from './types';

export const copyText: CopyText = text =>
  attempt(() => Clipboard.setString(text));
