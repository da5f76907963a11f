export const device = {
  choose: 'Choose',
  done: 'Done',
  map: 'Map of halls',
  mapCredit: 'Outline: Natural Earth',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  hallsHere: '{{total}} halls here',
  camera: 'Camera view for scanning a QR code',
  cameraDenied: 'Steka can’t use the camera',
  cameraDeniedHint:
    'Allow the camera for Steka in your settings to scan a code.',
  cameraFailed: 'The camera didn’t start',
  cameraFailedHint: 'Try again, or scan the code with your phone’s camera app.',
  partMissing: 'Check your connection, and try again.',
  openSettings: 'Open settings',
} as const;
