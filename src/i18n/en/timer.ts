export const timer = {
  title: 'Watch timer',
  preset: 'Time between alarms',
  start: 'Start',
  resume: 'Resume',
  pause: 'Pause',
  stop: 'Stop',
  state: { idle: 'Stopped', running: 'Running', paused: 'Paused', alarming: 'Time is up' },
  ringsAt: 'Rings at {{time}}',
  silent: 'Will not ring',
  how: 'It rings until you acknowledge it, then starts again.',
  limit: {
    android: 'With the phone locked it rings at the alarm volume, so keep that up.',
    ios: 'A locked iPhone rings it only if silent mode is off.',
    web: 'Keep this tab open and the computer awake.',
  },
};
