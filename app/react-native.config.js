module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, without this package's ML Kit.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
