import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

const presenceIn = (state: AppStateStatus) => ({
  /** False while the phone is locked, another app or a permission dialog is up, or there is no screen at all. */
  inFront: state === 'active',
  /** Also true behind a system dialog, and while iOS launches the app. */
  drawing: state !== 'background',
});

export const presence = createStore(() => presenceIn(AppState.currentState));

AppState.addEventListener('change', (state) => presence.setState(presenceIn(state)));
