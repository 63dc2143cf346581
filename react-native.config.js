const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    // Only Android handhelds have a built-in printer.
    'react-native-bluetooth-classic': ANDROID_ONLY,
    // iOS decodes QR codes itself, and ML Kit breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
  },
};
