// Filled in by `wireReactNative`.
module.exports = {
  AppState: {},
  Linking: {},
  Platform: {},
  Vibration: {},
  getLocales: () => [{ languageTag: 'en' }],
};
