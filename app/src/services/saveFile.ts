import Share from 'react-native-share';
import {attempt} from './attempt';
import type {SaveFile} from './types';

const toBase64 = (text: string): string =>
  btoa(
    Array.from(new TextEncoder().encode(text), byte =>
      String.fromCharCode(byte),
    ).join(''),
  );

export const saveFile: SaveFile = ({name, type, text}) =>
  attempt(() =>
    Share.open({
      // As lists, since only then do both phones take the name as it is.
      urls: [`data:${type};base64,${toBase64(text)}`],
      filenames: [name],
      // The library's file provider cannot share from Android's external cache, which is its default.
      useInternalStorage: true,
      failOnCancel: false,
    }),
  );
