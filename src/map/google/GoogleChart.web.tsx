/** react-native-maps cannot be imported in a browser, and no browser build has a key for it. */
export const GoogleChart = () => null;
