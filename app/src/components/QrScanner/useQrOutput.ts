import {useCallback} from 'react';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from './types';

const types: ScannedObjectType[] = ['qr'];

/** iOS reads codes by itself. Android has its own version of this file. */
export function useQrOutput({onCode}: ViewfinderProps): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onCode(text);
      }
    },
    [onCode],
  );
  return useObjectOutput({types, onObjectsScanned});
}
