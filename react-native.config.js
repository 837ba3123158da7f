module.exports = {
  dependencies: {
    // As it loads on iOS, it switches the audio session to one that obeys the mute switch.
    'react-native-volume-manager': { platforms: { ios: null } },
  },
};
