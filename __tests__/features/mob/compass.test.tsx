import { giveFix, launch, nextFix, screen, settle, tap, wait } from '../../support/app';
import { MOB } from '../../support/logbook';
import { sensors } from '../../support/native/expo-sensors';

const headingWatchers = () => require('expo-location').headingWatchers;
const giveHeading = (heading) => settle(() => headingWatchers().forEach((watcher) => watcher(heading)));

async function expectCard(reference, turnDeg) {
  await wait(1);
  expect(screen.getByLabelText(`Compass, ${reference}`)).toBeTruthy();
  const [{ rotate }] = require('react-native-reanimated').getAnimatedStyle(
    screen.getByTestId('compass-card'),
  ).transform;
  expect(parseFloat(rotate)).toBeCloseTo(turnDeg);
}

test('the card turns the short way, by the best reference that there is, and names it', async () => {
  sensors().field = { x: 0, y: 0, z: -40 };
  await launch();
  await giveFix();
  await tap(MOB);
  await expectCard('North up', 0);
  await nextFix({ metres: 15, speed: 3, heading: 40 });
  await expectCard('Course up (COG)', -40);

  sensors().field = { x: -20, y: 0, z: -40 };
  await expectCard('Phone heading, magnetic', -90);
  await giveHeading({ trueHeading: -10, magHeading: 2, accuracy: 3 });
  await expectCard('Phone heading, true', 10);
  expect(sensors().listening).toBe(0);
  await giveHeading({ trueHeading: 170, magHeading: 182, accuracy: 1 });
  await expectCard('Course up (COG)', -40);

  await tap(/^Use other screens/);
  expect(headingWatchers().size).toBe(0);
});
