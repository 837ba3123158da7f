import { launch, screen, tap, type } from './app';
import { phone } from './phone';

export const BREST = 'ticon/brest-3-fra-refmar';

export function launchAt(time, settings = {}) {
  jest.setSystemTime(Date.parse(time));
  for (const [name, value] of Object.entries(settings))
    phone.storage.set(`settings.${name}`, JSON.stringify(value));
  return launch();
}

export const openTides = () => tap(/Next tides/);

export async function choosePort(typed, name) {
  await type('Port or country', typed);
  await tap(name);
}

/** The table's rows, as a screen reader says them. */
export const tableRows = () =>
  screen.queryAllByLabelText(/^(High|Low) water \d/).map((row) => row.props['aria-label']);

export const database = () => phone.databases.get('boat-captain.db');
export const storedPortCount = () => database().exec('SELECT count(*) FROM ports')[0].values[0][0];
