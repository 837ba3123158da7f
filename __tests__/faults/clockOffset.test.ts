import { killApp, nextFix } from '../support/app';
import { anchorFor, heard, lieFor, lock, unlock } from '../support/night';
import { phone } from '../support/phone';

describe.each([70, -70])('a phone whose clock is %d s ahead of GPS time', (ageS) => {
  test('keeps a quiet watch, locked and in new runtimes, and rings for a drag', async () => {
    await anchorFor('android');
    await lieFor(20, { ageS });
    await lock();
    await lieFor(90, { ageS });
    killApp();
    await lieFor(90, { ageS });
    expect(heard()).toEqual([]);
    await nextFix({ ageS, metres: 80 });
    expect(heard()).toContain('foghorn');
  });
});

test('one cached fix, handed to the screen again and again, is no clock offset', async () => {
  await anchorFor('android');
  for (let ageS = 30; ageS < 100; ageS += 5) await nextFix({ ageS });
  expect(heard()).toContain('warble');
});

test('once the clock is put right, the task’s fixes as late as the old offset count for nothing', async () => {
  await anchorFor('android');
  await lieFor(20, { ageS: 70 });
  await unlock();
  await lieFor(10);
  await lock();
  phone.location.watchers.clear();
  await lieFor(70, { ageS: 70 });
  expect(heard()).toContain('warble');
});
