import escapeRegExp from 'lodash/escapeRegExp';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { fire, launch, screen, settle, type, wait } from '../support/app';
import { pictureFor } from '../support/charts/tiles';
import { BAD } from '../support/fields';
import { serveTiles } from '../support/fixture';
import { FORMS } from '../support/forms';
import { fillDisk, mendCalls, phone } from '../support/phone';
import { choosePort, openTides, tableRows } from '../support/tides';

jest.mock('expo-sqlite', () =>
  require('../support/charts/sqliteFiles').withFiles(jest.requireActual('expo-sqlite')),
);

const DISK_FULL = /storage is full/;
/** Between the two taps of a double tap. Most saves are over by then. */
const BOUNCE_S = 0.2;

const inputFor = (label) => screen.getAllByLabelText(new RegExp(`^${escapeRegExp(label)}`)).at(-1);
const matching = (message) =>
  (message instanceof RegExp ? expect.stringMatching : expect.stringContaining)(message);

/** The open form's controls are found once, since finding is what takes the time. */
function controlsOf({ fields, oneByOne, save = 'Save' }) {
  const inputs = mapValues({ ...fields, ...oneByOne }, (_, label) => inputFor(label));
  const button = screen.getAllByLabelText(save).at(-1);
  return {
    button,
    fill: (texts) =>
      settle(() => Object.entries(texts).forEach(([label, text]) => inputs[label].props.onChangeText(text))),
    read: (texts, prop) => mapValues(texts, (_, label) => inputs[label].props[prop]),
  };
}

async function tryBadInput(form, { fill, read, button }, good) {
  const groups = [
    form.fields,
    ...Object.entries(form.oneByOne ?? {}).map((field) => Object.fromEntries([field])),
  ];
  for (const fields of groups) {
    for (const [kind, text] of Object.entries(BAD)) {
      const refusing = pickBy(fields, ({ refuses }) => refuses[kind]);
      const typed = { ...good, ...mapValues(refusing, () => text) };
      if (!Object.keys(refusing).length) continue;
      await fill(typed);
      await fire(button, 'press');
      expect({ kind, ...read(refusing, 'accessibilityHint') }).toEqual({
        kind,
        ...mapValues(refusing, ({ refuses }) => matching(refuses[kind])),
      });
      expect(read(typed, 'value')).toEqual(typed);
    }
  }
}

async function tryFullDisk({ fullMessage = DISK_FULL }, { read, button }, good) {
  fillDisk();
  await fire(button, 'press');
  expect(screen.getAllByText(fullMessage)).not.toEqual([]);
  expect(read(good, 'value')).toEqual(good);
  mendCalls();
  delete phone.freeBytes;
  await settle(() => require('../../src/ui/toast').dismissToast());
}

/** Twice at once, and once more a moment later if the button is still there. */
async function tapNervously({ save = 'Save' }, { button }) {
  const { fireEvent } = require('@testing-library/react-native/pure');
  await settle(() => [1, 2].forEach(() => fireEvent.press(button)));
  await wait(BOUNCE_S);
  if (screen.queryAllByLabelText(save).includes(button)) await fire(button, 'press');
  await wait(BOUNCE_S);
}

async function tryForm(form) {
  await form.open();
  const controls = controlsOf(form);
  const good = mapValues({ ...form.fields, ...form.oneByOne }, 'good');
  const before = form.stored();
  await tryBadInput(form, controls, good);
  await controls.fill(good);
  await form.beforeSaving?.();
  if (!form.needsNoDisk) await tryFullDisk(form, controls, good);
  expect(form.stored()).toEqual(before);
  await tapNervously(form, controls);
  expect(form.stored()).toMatchObject(form.expected);
  expect(screen.queryByText(/did not work|Discard what/)).toBeNull();
}

test.each(Object.keys(FORMS))(
  '%s: bad input and a full disk are explained and lose nothing, and a double tap saves once',
  async (group) => {
    serveTiles(pictureFor);
    await launch();
    for (const form of FORMS[group]) {
      await tryForm(form).catch((error) => {
        error.message = `In the form "${form.name}":\n${error.message}`;
        throw error;
      });
    }
  },
);

test('the tides keep their table through any date, and the port search through any text', async () => {
  await launch();
  await openTides();
  for (const [kind, text] of Object.entries(BAD)) {
    await type('Port or country', text);
    expect([kind, !!screen.queryByText('No port matches')]).toEqual([kind, kind !== 'empty']);
  }
  await choosePort('brest', /^Brest/);
  const rows = tableRows();
  for (const text of Object.values(BAD)) {
    await type('Date', text);
    expect(inputFor('Date').props).toMatchObject({ value: text, accessibilityHint: matching('Not a date') });
  }
  expect(tableRows()).toEqual(rows);
  expect(rows).not.toEqual([]);
});
