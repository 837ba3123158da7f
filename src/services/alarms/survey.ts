import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import type { Survey } from '../../lib/alarms/readiness';
import { FIX_INTERVAL_MS } from '../../lib/fix/fix';
import { battery } from '../device/battery';
import { gps } from '../device/gps';
import { notifier } from '../device/notifier';
import { presence } from '../device/presence';
import { speaker } from '../device/speaker';
import { alarmVolume } from '../device/volume';
import { fixSupply, refreshFixSupply } from '../fixes/supply';
import { within } from '../queue';
import { settings } from '../settings';
import { recallVolume } from './loudness';

const ANSWER_LIMIT_MS = 3000;

export const phoneSurvey = createStore<Survey>(() => ({
  location: null,
  background: null,
  notifications: null,
  hush: null,
  restricted: null,
  charge: null,
  volume: null,
  untouched: false,
}));

const orUnknown = <Answer>(question: Promise<Answer>) => within(ANSWER_LIMIT_MS, question).catch(() => null);

/** Asks the phone everything that "Ready for the night" shows. It never prompts, and never rejects. */
export async function surveyPhone() {
  const [location, background, notifications, hush, restricted, charge, volume] = await Promise.all([
    orUnknown(gps.access()),
    orUnknown(gps.backgroundAccess()),
    orUnknown(notifier.access()),
    orUnknown(notifier.hush([settings.getState().alarmSound, 'warble', 'pips', 'chime'])),
    orUnknown(battery.restricted()),
    orUnknown(battery.charge()),
    orUnknown(alarmVolume.read()),
    recallVolume(),
  ]);
  const untouched = speaker.awaitsTouch();
  const survey = { location, background, notifications, hush, restricted, charge, volume, untouched };
  if (!isEqual(survey, phoneSurvey.getState())) phoneSurvey.setState(survey);
  // Location can be switched on from the shade, without the app ever leaving the front.
  if (location && location !== fixSupply.getState().access) await refreshFixSupply();
}

let viewers = 0;
let stopSurveying: () => void;

/** Keeps the survey current while a screen shows it; gives the function to call when it stops. */
export function followPhone() {
  const again = () => presence.getState().inFront && void surveyPhone();
  if (viewers++ === 0) {
    const timer = setInterval(again, FIX_INTERVAL_MS);
    const unsubscribe = presence.subscribe(again);
    stopSurveying = () => {
      clearInterval(timer);
      unsubscribe();
    };
  }
  void surveyPhone();
  return () => {
    if (--viewers === 0) stopSurveying();
  };
}

/** Shows the system's prompt, if it has not been answered yet. */
export async function askForNotifications() {
  if ((await notifier.access()) === 'unasked') await notifier.ask();
  await surveyPhone();
}
