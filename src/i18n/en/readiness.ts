export const readiness = {
  andMore: '{{label}}, and {{count}} more',
  locationUnasked: { title: 'Location not allowed yet', text: 'The watch cannot see the boat without it.' },
  locationDenied: {
    title: 'Location denied',
    text: 'The watch cannot see the boat. Allow precise location.',
  },
  locationApproximate: {
    title: 'Location only approximate',
    text: 'No fix will be good enough to watch by. Switch on precise location.',
  },
  locationOff: {
    title: 'Location switched off',
    text: 'The watch cannot see the boat until you switch it on.',
  },
  locationGranted: { title: 'Precise location', text: 'Allowed.' },
  backgroundUnasked: {
    title: 'Foreground only',
    text: 'Without location “all the time”, count on the anchor watch only while the app is on screen.',
  },
  backgroundDenied: {
    title: 'Foreground only',
    text: 'Background location is denied, so the anchor watch works in the foreground only. Allow location “all the time”, or keep the app on screen.',
  },
  backgroundGranted: { title: 'Background location', text: 'Allowed all the time.' },
  taskSilent: {
    title: 'No background GPS',
    text: 'Fixes reach the screen but not the background watch. If you lock the phone now, “GPS lost” will ring.',
  },
  notificationsUnasked: {
    title: 'Notifications off',
    text: 'Until you allow notifications, the watch and storm alerts will not sound when the app is closed.',
  },
  notificationsDenied: {
    title: 'Notifications off',
    text: 'Notifications are denied, so the watch and storm alerts will not sound when the app is closed.',
  },
  notificationsGranted: { title: 'Notifications', text: 'Allowed, with sound.' },
  muted: {
    title: 'Alarm notifications muted',
    text: 'They would arrive without a sound. Switch sound back on for all of this app’s notifications.',
  },
  doNotDisturb: {
    title: 'Do Not Disturb is on',
    text: 'It can hold back alarms. Switch it off, or let alarms through and rehearse.',
  },
  notificationFailed: {
    title: 'Notification failed',
    text: 'The phone refused an alarm notification, so it may not ring if the app closes.',
  },
  soundFailed: { title: 'Alarm sound failed', text: 'The alarm sound could not be played when last tried.' },
  vibrationFailed: { title: 'Vibration failed', text: 'The phone could not vibrate when last tried.' },
  untouched: {
    title: 'Tap to allow sound',
    text: 'After a reload, a browser plays no sound until you touch the page.',
  },
  unsaved: {
    title: 'Watch not being saved',
    text: 'Storage is full or failing. The watch goes on from memory, and one fix outside the circle rings. Free some space, and keep the app open.',
  },
  restricted: {
    title: 'Battery use restricted',
    text: 'Android may hold back GPS and alarms at night. In the app’s settings, set Battery to Unrestricted.',
  },
  unrestricted: { title: 'Battery use', text: 'Unrestricted.' },
  unplugged: {
    title: 'Not charging, {{percent}}%',
    text: 'A night of GPS can empty the battery. Plug the phone in. It will warn you at 20% and ring at 10%.',
  },
  plugged: { title: 'Charger', text: 'Plugged in, {{percent}}%.' },
  volumeLow: { title: 'Alarm volume low', text: 'At {{volume}}% it may not wake you.' },
  volumeUp: { title: 'Alarm volume', text: '{{volume}}%.' },
  volumeRaised: {
    title: 'Alarm volume raised',
    text: 'It was at {{from}}%, and goes back when the watch ends.',
  },
  misdated: {
    title: 'GPS fixes out of date',
    text: 'Fixes arrive late, or the phone’s clock is wrong. Set its date and time to automatic.',
  },
  gpsWeak: {
    title: 'GPS weak here',
    text: 'Only ±{{accuracy}} where the phone lies. Move it under a hatch or a window, away from metal.',
  },
  gpsAwaited: { title: 'GPS where the phone lies', text: 'Waiting for a fix. It needs a view of the sky.' },
  gpsGood: { title: 'GPS where the phone lies', text: 'Good, ±{{accuracy}}.' },
  mend: {
    allowLocation: 'Allow location',
    allowBackground: 'Allow all the time',
    allowNotifications: 'Allow notifications',
    openSettings: 'Open settings',
    checkAgain: 'Check again',
    restart: 'Restart GPS',
    retry: 'Try again',
    testSound: 'Test the alarm',
    raiseVolume: 'Turn it up',
  },
  inBrowserSettings: 'Change this in the site settings, beside the browser’s address bar.',
  advice: {
    web: 'In a browser, this tab must stay open and in front, and the computer awake with its sound on. Otherwise nothing will ring.',
    ios: 'Switch silent mode off and turn the volume up: the app cannot check either. Disconnect Bluetooth speakers and headphones.',
    android: 'Disconnect Bluetooth speakers and headphones, and do not force stop the app.',
  },
  rehearsal: {
    start: 'Rehearse the alarm',
    lock: 'Lock the phone; the alarm will ring in 10 seconds.',
    browser: 'The alarm will ring in 10 seconds.',
    cancel: 'Cancel the rehearsal',
  },
  gap: {
    title: { one: 'Unwatched for {{span}}', other: 'Unwatched {{count}} times, {{span}} in all' },
    only: 'From {{from}} to {{until}} the watch had no position.',
    news: 'The anchor went unwatched from {{from}} to {{until}}.',
    longest: 'The longest was from {{from}} to {{until}}.',
  },
  lapsed: {
    title: 'The anchor watch stopped',
    text: 'It last watched on {{moment}}, and is not watching now. Are you still at that anchorage?',
    resume: 'Resume the watch',
    end: 'End it',
  },
};
