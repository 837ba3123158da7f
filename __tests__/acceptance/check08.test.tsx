import { killApp, launch, screen, setAppState, tap, wait } from '../support/app';
import { loopsPlaying, phone, resetPhone } from '../support/phone';
import { notified, openModule } from '../support/watchkeeping';

describe.each(['android', 'ios'])('on %s, the 10-minute watch timer', (os) => {
  test.each([
    ['locked', () => setAppState('background'), () => setAppState('active')],
    ['killed', killApp, launch],
  ])('notifies and rings with the phone %s, until it is acknowledged', async (_, leave, comeBack) => {
    resetPhone(os);
    await openModule('Watch timer');
    await tap('10 min');
    await tap('Start');
    await leave();

    await wait(599);
    expect(notified('Watch timer')).toEqual([]);
    expect(phone.heard).toEqual([]);
    await wait(1);
    expect(notified('Watch timer')).not.toEqual([]);
    expect(phone.heard.map(({ sound }) => sound)).toContain('chime');

    await wait(3000);
    const soFar = notified('Watch timer').length;
    await wait(600);
    expect(notified('Watch timer').length).toBeGreaterThan(soFar);

    await comeBack();
    expect(screen.getByText('Time to look around.')).toBeTruthy();
    expect(loopsPlaying()).toEqual(['chime']);
    await tap('Acknowledge');
    await wait(599);
    expect(loopsPlaying()).toEqual([]);
    await wait(1);
    expect(loopsPlaying()).toEqual(['chime']);
  });
});
