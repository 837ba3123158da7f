import { settle, tap, type } from './app';
import { phone } from './phone';

export const MOB = 'MOB: man overboard';

/** Jest's own window is a tablet's, where the MAYDAY card stands beside the compass. Call it after `launch`. */
export const holdSmallPhone = () =>
  settle(() =>
    require('react-native').Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } }),
  );

export const database = () => phone.databases.get('boat-captain.db');

/** Every row of a table, as stored. */
export function rowsOf(table) {
  const [{ columns = [], values = [] } = {}] = database().exec(`SELECT * FROM ${table} ORDER BY rowid`);
  return values.map((row) => Object.fromEntries(columns.map((column, i) => [column, row[i]])));
}

/** From the logbook's list; it ends on the new passage. */
export async function startPassage({ from = 'Brest', to = 'Falmouth' } = {}) {
  await tap('New passage');
  await type('Departure port', from);
  await type('Destination port', to);
  await type('Skipper', 'Maëlle');
  await tap('Start passage');
}
