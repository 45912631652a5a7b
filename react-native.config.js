module.exports = {
  dependencies: {
    // iOS reads QR codes itself. ML Kit would report to Google, and has no build for the Apple silicon simulator.
    "react-native-vision-camera-barcode-scanner": { platforms: { ios: null } },
  },
};
