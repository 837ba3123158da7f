import { killApp, screen, settle, tap, wait } from '../../support/app';
import { fillDisk, loopsPlaying, phone } from '../../support/phone';
import { notified, openModule } from '../../support/watchkeeping';

test('a pause outlives a restart, and a resumed timer rings on the second', async () => {
  await openModule('Watch timer');
  await tap('15 min');
  await tap('Start');
  await wait(850);
  await tap('Pause');
  expect(phone.notifications.pending.size).toBe(0);
  killApp();
  await wait(3600);

  await openModule('Watch timer');
  expect(screen.getByText('00:50')).toBeTruthy();
  await tap('Resume');
  await wait(49);
  expect(notified('Watch timer')).toEqual([]);
  await wait(1);
  await tap('Acknowledge');
  expect(screen.getByText('15:00')).toBeTruthy();

  await tap('Stop');
  expect(screen.getByText('Stopped')).toBeTruthy();
  expect(phone.notifications.pending.size).toBe(0);
});

test('a running timer takes a new preset and a new sound', async () => {
  await openModule('Watch timer');
  await tap('30 min');
  await tap('Start');
  await wait(60);
  await tap('10 min');
  expect(screen.getByText('10:00')).toBeTruthy();
  await settle(() => require('../../../src/services/settings').changeSettings({ timerSound: 'bell' }));
  await wait(600);
  expect(loopsPlaying()).toEqual(['bell']);
  expect(new Set(notified('Watch timer').map(({ sound }) => sound))).toEqual(new Set(['bell.wav']));
});

test('with notifications denied and the disk full, it warns and still rings on screen', async () => {
  phone.notifications.permission = 'denied';
  await openModule('Watch timer');
  expect(screen.getByText(/watch and storm alerts will not sound when the app is closed/)).toBeTruthy();
  fillDisk();
  await tap('Start');
  await wait(600);
  expect(loopsPlaying()).toEqual(['chime']);
});
