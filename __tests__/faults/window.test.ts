import { settle } from '../support/app';
import { call, open, service } from '../support/night';
import { breakCall, phone, resetPhone } from '../support/phone';

test.each([
  [{ isLight: true }, { style: 'dark', hidden: false }],
  [
    { isLight: false, isNight: true },
    { style: 'light', hidden: true },
  ],
])('Android’s navigation bar suits %j, in a window opened afresh too', async (theme, bar) => {
  resetPhone('android');
  await open();
  const newWindow = phone.navigationBar;
  for (let windows = 0; windows < 2; windows++) {
    phone.navigationBar = { ...newWindow };
    await call('device/systemChrome', 'colourSystemChrome', { page: '#000000', ...theme });
    expect(phone.navigationBar).toEqual(bar);
  }
});

test('the screen is kept on again after the app was swiped away during a watch', async () => {
  resetPhone('android');
  await open();
  const letSleep = service('device/keepAwake').keepAwake('anchor');
  phone.keptAwake.clear();
  breakCall('awake.off', new Error('The current activity is no longer available'), { times: 1 });
  await settle(letSleep);
  await call('device/keepAwake', 'keepAwake', 'mob');
  expect([...phone.keptAwake]).toEqual(['mob']);
});
