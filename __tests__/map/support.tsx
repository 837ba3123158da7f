import { pointAt } from '../../src/lib/geo/sphere';
import { ANCHORAGE, fire, mount, screen, settle, wait } from '../support/app';

export const SIZE = { width: 360, height: 400 };

export const watchScene = (anchor = ANCHORAGE, { draggable = false } = {}) => ({
  rings: { centre: anchor },
  circles: [{ id: 'limit', centre: anchor, radiusM: 50, ink: 'good', fillOpacity: 0.2, label: 'Limit' }],
  lines: [{ id: 'trail', ink: 'accent', widthDp: 3, points: [0, 45, 90].map((deg) => pointAt(anchor, deg, 30)) }],
  markers: [
    { id: 'anchor', at: anchor, symbol: 'anchor', ink: 'text', draggable },
    { id: 'boat', at: pointAt(anchor, 90, 30), symbol: 'boat', ink: 'accent', headingDeg: 270 },
  ],
});
export const around = (anchor = ANCHORAGE, key = 'watch') => ({ key, points: [anchor], paddingM: 50 });

/** Shows a chart by itself in a new process, and gives the function that changes its props. */
export async function showChart(props = {}, { theme = 'dark', size = SIZE } = {}) {
  let change;
  await mount(() => {
    const { useState } = require('react');
    const { GestureHandlerRootView } = require('react-native-gesture-handler');
    const { SeaChart } = require('../../src/features/charts/SeaChart');
    const { ThemeChoice } = require('../../src/theme/theme');
    return function Shown() {
      const [state, setState] = useState({ scene: watchScene(), framing: around(), theme, ...props });
      change = (next) => setState((before) => ({ ...before, ...next }));
      const { theme: name, ...chart } = state;
      return (
        <GestureHandlerRootView>
          <ThemeChoice value={name}>
            <SeaChart {...chart} />
          </ThemeChoice>
        </GestureHandlerRootView>
      );
    };
  });
  if (size) await fire(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: size } });
  return async (next) => {
    await settle(() => change(next));
    await wait(1);
  };
}
