import { tileAt } from '../../src/lib/tiles/mercator';
import { sourceOver } from '../../src/lib/tiles/placedTiles';
import { showChart } from '../map/support';
import { ANCHORAGE, screen } from '../support/app';
import BUNDLED_TILES from '../support/charts/bundledTiles.json';

const mockRead = jest.fn();
jest.mock('../../assets/overview/tiles.json', () => {
  mockRead();
  return jest.requireActual('../../assets/overview/tiles.json');
});

test('the overview is read only once a chart is zoomed out to it', async () => {
  const change = await showChart();
  expect(screen.getByText('Not downloaded')).toBeTruthy();
  expect(mockRead).not.toHaveBeenCalled();

  await change({ framing: { key: 'coast', follow: ANCHORAGE, zoom: 8 } });
  await change({});
  expect(mockRead).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Not for navigation')).toBeTruthy();
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).toContain('M-2 -2V258H258V-2ZM');
});

test('a source over bundled tiles is drawn, enlarged and credited', async () => {
  const tiles = [{ id: 'test', source: sourceOver(BUNDLED_TILES), credit: 'Bundled' }];
  await showChart({ scene: { tiles }, framing: { key: 'close', follow: ANCHORAGE, zoom: 16 } });
  const { x, y } = tileAt(ANCHORAGE, 16);
  expect(screen.getByTestId(`tile-test-16/${x}/${y}`)).toBeTruthy();
  expect(screen.getByText('Bundled')).toBeTruthy();
});
