import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {ViewfinderProps} from './types';

const barcodeFormats: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onCode,
  onProblem,
}: ViewfinderProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: ([code]) => {
      if (code?.rawValue) {
        onCode(code.rawValue);
      }
    },
    onError: () => onProblem('failed'),
  });
}
