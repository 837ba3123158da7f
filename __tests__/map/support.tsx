import { pointAt } from '../../src/lib/geo/sphere';
import { ANCHORAGE, fire, killApp, screen, settle, wait } from '../support/app';
import { phone } from '../support/phone';

export const SIZE = { width: 360, height: 400 };

export const watchScene = (anchor = ANCHORAGE, { draggable = false } = {}) => ({
  rings: { centre: anchor },
  circles: [{ id: 'limit', centre: anchor, radiusM: 50, ink: 'good', fillOpacity: 0.2, label: 'Limit' }],
  lines: [
    { id: 'trail', ink: 'accent', widthDp: 3, points: [0, 45, 90].map((deg) => pointAt(anchor, deg, 30)) },
  ],
  markers: [
    { id: 'anchor', at: anchor, symbol: 'anchor', ink: 'text', draggable },
    { id: 'boat', at: pointAt(anchor, 90, 30), symbol: 'boat', ink: 'accent', headingDeg: 270 },
  ],
});
export const around = (anchor = ANCHORAGE, key = 'watch') => ({ key, points: [anchor], paddingM: 50 });

/** Shows a chart by itself in a new process, and gives the function that changes its props. */
export async function showChart(props = {}, { theme = 'dark', size = SIZE } = {}) {
  killApp();
  phone.appState = 'active';
  jest.resetModules();
  require('react-native').Platform.OS = phone.os;
  const library = (globalThis.runningApp.library = require('@testing-library/react-native/pure'));
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  const { GestureHandlerRootView } = require('react-native-gesture-handler');
  const { SeaChart } = require('../../src/features/charts/SeaChart');
  const { ThemeChoice } = require('../../src/theme/theme');
  await require('../../src/services/settings').loadSettings();

  const shown = { scene: watchScene(), framing: around(), theme, ...props };
  const tree = ({ theme: name, ...chart }) => (
    <GestureHandlerRootView>
      <ThemeChoice value={name}>
        <SeaChart {...chart} />
      </ThemeChoice>
    </GestureHandlerRootView>
  );
  library.render(tree(shown));
  await settle();
  if (size) await fire(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: size } });
  return async (next) => {
    await settle(() => screen.rerender(tree(Object.assign(shown, next))));
    await wait(1);
  };
}
