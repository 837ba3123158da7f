import { batteryWarning } from '../../../src/lib/alarms/battery';
import {
  alarmDueAt,
  answered,
  asOf,
  needsVolume,
  ringingOn,
  withClockBack,
  withCondition,
} from '../../../src/lib/alarms/board';
import { ringsFor } from '../../../src/lib/alarms/plan';

const DRAG = { kind: 'drag', sound: 'bell', quietMs: 60_000 };
const LOST = { kind: 'gpsLost', sound: 'warble', quietMs: 60_000 };
const TIMER = { kind: 'timer', sound: 'chime' };
const ringing = (spec) => alarmDueAt(spec, 0, 0);

describe('the board', () => {
  test('an alarm rings at its time exactly, and only if its condition holds', () => {
    const alarm = alarmDueAt(LOST, 1000, 0);
    expect(asOf(alarm, 999)).toBe(alarm);
    expect(asOf(alarm, 1000)).toMatchObject({ ringing: true, dueT: 1000 });
    expect(asOf({ ...alarm, holds: false }, 1000)).toBeUndefined();
  });

  test.each([
    ['drag', true],
    ['sector', true],
    ['creep', true],
    ['gpsLost', undefined],
    ['cannotSave', undefined],
  ])('when its condition ends, %s rings on: %s', (kind, ringsOn) =>
    expect(withCondition(ringing({ kind }), { kind }, false, 5)?.ringing).toBe(ringsOn),
  );

  test('a silence runs its full length whatever the condition does', () => {
    const inside = withCondition(answered(ringing(LOST), 10), LOST, false, 20);
    expect(withCondition(inside, LOST, true, 30)).toMatchObject({
      ringing: false,
      holds: true,
      setT: 30,
      dueT: 60_010,
    });
    expect(withCondition(inside, LOST, true, 60_010).ringing).toBe(true);
    expect(withCondition(inside, LOST, false, 30)).toBe(inside);
  });

  test('an answer ends an alarm that has no quiet, and does nothing to one that is not ringing', () => {
    const waiting = alarmDueAt(DRAG, 1000, 0);
    expect([answered(ringing(TIMER), 5), answered(undefined, 5), answered(waiting, 5)]).toEqual([
      undefined,
      undefined,
      waiting,
    ]);
  });

  test('a clock put back moves a wait, and leaves a ring alone', () => {
    expect(withClockBack(alarmDueAt(DRAG, 9000, 8000), 5000, 3500)).toMatchObject({ setT: 3500, dueT: 4000 });
    expect(withClockBack(ringing(DRAG), 5000, 3500)).toEqual(ringing(DRAG));
  });

  test('dragging comes before all else', () => {
    const board = {
      timer: ringing(TIMER),
      gpsLost: ringing(LOST),
      drag: ringing(DRAG),
      sector: alarmDueAt({ kind: 'sector' }, 9, 0),
    };
    expect(ringingOn(board).map(({ kind }) => kind)).toEqual(['drag', 'gpsLost', 'timer']);
  });

  test('the volume is kept up for a ring, a real watch and a rehearsal, but not for a countdown or practice', () => {
    const waiting = [LOST, { kind: 'rehearsal' }, TIMER, { ...LOST, practice: true }].map((spec) =>
      alarmDueAt(spec, 9, 0),
    );
    expect([ringing(TIMER), ...waiting, undefined].map(needsVolume)).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
  });
});

describe('what the OS is given', () => {
  const whens = (alarm) => ringsFor(alarm, 30).map(({ when }) => when.t ?? when.seconds ?? when.kind);

  test('a ringing alarm: one now, and a separate one that repeats', () =>
    expect(ringsFor(ringing(DRAG), 30)).toEqual([
      { id: 'alarm.drag.now', when: { kind: 'now' } },
      { id: 'alarm.drag.repeat', when: { kind: 'every', seconds: 30 } },
    ]));

  test.each([
    [60_000, [60]],
    [55_001, [60]],
    [55_000, [56_000, 60]],
    [60_001, [61_001, 61]],
  ])('a wait of %d ms is never rung early, nor 5 s late', (waitMs, expected) =>
    expect(whens(alarmDueAt(LOST, 1000 + waitMs, 1000))).toEqual(expected),
  );

  test('the timer: every 30 s for 5 min, every minute for 15, and a repeat', () => {
    const times = whens(alarmDueAt(TIMER, 60_000, 0));
    expect([times.length, times[0], times[1], times[10], times[11], times[24], times[25]]).toEqual([
      26, 60_000, 90_000, 360_000, 420_000, 1_200_000, 60,
    ]);
  });

  test('nothing for later in practice, or when the condition no longer holds', () => {
    expect(whens(ringing({ ...DRAG, practice: true }))).toEqual(['now']);
    expect(whens(alarmDueAt({ ...DRAG, practice: true }, 9, 0))).toEqual([]);
    expect(whens({ ...alarmDueAt(DRAG, 9, 0), holds: false })).toEqual([]);
  });
});

test.each([
  [0, 21, false, null],
  [0, 20, false, 'notice'],
  [1, 11, false, null],
  [1, 10, false, 'alarm'],
  [0, 8, false, 'alarm'],
  [2, 6, false, null],
  [2, 5, false, 'alarm'],
  [3, 1, false, null],
  [2, 12, false, null],
  [2, 4, true, 'over'],
  [0, 4, true, null],
])('told of stage %d, a battery at %d%% (plugged in: %s) gives %s', (told, percent, plugged, warning) =>
  expect(batteryWarning(told, { percent, plugged })).toBe(warning),
);
