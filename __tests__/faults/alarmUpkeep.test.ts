import { killApp, nextFix, settle, wait } from '../support/app';
import { anchorFor, board, call, command, heard, lieFor, open, pendingIds, service } from '../support/night';
import { breakCall, mendCalls, phone } from '../support/phone';

const WEAK = { accuracy: 50 };

beforeEach(() => anchorFor('android'));

test('a quiet fix costs the OS one request, after an alarm and in a new runtime too', async () => {
  const callsForAFix = async () => {
    phone.calls = {};
    await nextFix();
    return Object.entries(phone.calls).filter(([name]) =>
      /^(notifications\.(?!channel)|location\.start$|vibration|audio)/.test(name),
    );
  };
  await wait(60);
  await nextFix();
  expect(await callsForAFix()).toEqual([['notifications.schedule', 1]]);
  killApp();
  expect(await callsForAFix()).toEqual([['notifications.schedule', 1]]);
});

test('a slow OS is given only the latest of the changes that waited for it', async () => {
  let answerLate;
  const setTimer = (inS) =>
    call('alarms/alarms', 'setAlarm', { kind: 'battery', sound: 'chime' }, Date.now() + inS * 1000);
  breakCall('notifications.schedule', () => new Promise((resolve) => (answerLate = resolve)), { times: 1 });
  for (const inS of [60, 0, 60]) await setTimer(inS);
  await settle(answerLate);
  expect([phone.notifications.shown, pendingIds()]).toEqual([
    [],
    ['alarm.battery.repeat', 'alarm.gpsLost.repeat'],
  ]);
});

test('an alarm saved as ringing, which the OS holds only as waiting, is posted by the next runtime', async () => {
  await lieFor(55, WEAK);
  breakCall('notifications.schedule', 'hang');
  await nextFix(WEAK);
  killApp();
  mendCalls();
  await nextFix(WEAK);
  expect(phone.notifications.tray.has('alarm.gpsLost.now')).toBe(true);
});

test('a notification answered after its alarm has ended does nothing', async () => {
  const { gpsLost } = board();
  await command('raiseAnchor');
  await expect(service('alarms/alarms').answerFromNotification(gpsLost)).resolves.toBeUndefined();
});

test('a forgotten dead-man is withdrawn and explained, even if those on show cannot be listed', async () => {
  const request = phone.notifications.pending.get('alarm.gpsLost.repeat');
  await command('raiseAnchor');
  phone.notifications.pending.set(request.identifier, request);
  breakCall('notifications.list', undefined, { after: 1 });
  await open();
  expect([pendingIds(), heard()]).toEqual([[], ['chime']]);
  expect(phone.notifications.shown.at(-1).body).toContain('set the watch again');
});
