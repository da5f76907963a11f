import {attempt} from './attempt';
import type {SaveFile} from './types';

export const saveFile: SaveFile = ({name, type, text}) =>
  attempt(() => {
    const link = document.createElement('a');
    link.href = `data:${type};charset=utf-8,${encodeURIComponent(text)}`;
    link.download = name;
    link.click();
  });
