import { dropAnchor } from '../support/anchoring';
import { nextFix, screen, settle, tap, type } from '../support/app';
import { MOB } from '../support/logbook';
import { loopsPlaying } from '../support/phone';

// Jest takes each of React Native's files for iOS, which has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const pressBack = () => settle(() => require('react-native').DeviceEventEmitter.emit('hardwareBackPress'));

test('Android’s back button closes what is on top, but no alarm, incident or typing is lost to it', async () => {
  await dropAnchor();
  const exitApp = jest.spyOn(require('react-native').BackHandler, 'exitApp');
  await tap('Sound');
  await pressBack();
  expect(screen.queryByText('Klaxon')).toBeNull();

  await tap('More', 'tab');
  await tap(/^Boat profile/);
  await type('Boat name', 'Étoile');
  await pressBack();
  expect(screen.getByText(/^Discard what/)).toBeTruthy();
  await pressBack();

  await nextFix({ metres: 90 });
  for (let i = 0; i < 3; i++) await pressBack();
  expect(screen.getByText('Anchor dragging')).toBeTruthy();
  expect(screen.queryByRole('tab')).toBeNull();

  await tap(MOB);
  await pressBack();
  await pressBack();
  expect(loopsPlaying()).toEqual(['foghorn']);
  await tap('Silence 60 s');
  expect(screen.getByLabelText('Boat name').props.value).toBe('Étoile');
  expect(screen.getByRole('button', { name: /^Man overboard/ })).toBeTruthy();
  expect(exitApp).not.toHaveBeenCalled();
});
