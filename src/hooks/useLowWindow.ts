import { useWindowDimensions } from 'react-native';

const LOW_DP = 500;

/** A phone on its side. */
export const useLowWindow = () => useWindowDimensions().height < LOW_DP;
