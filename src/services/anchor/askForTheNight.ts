import { askForNotifications, surveyPhone } from '../alarms/survey';
import { gps } from '../device/gps';
import { refreshFixSupply } from '../fixes/supply';
import { within } from '../queue';

/** A prompt can be left unanswered for ever, and the anchor is already down. */
const PATIENCE_MS = 8000;

async function askLocation() {
  if ((await gps.access()) === 'unasked') await gps.ask();
}

async function askBackground() {
  if ((await gps.access()) === 'granted' && (await gps.backgroundAccess()) === 'unasked')
    await gps.askBackground();
}

async function askInTurn() {
  // Background comes last, because Android leaves the app for its settings to ask it.
  for (const ask of [askLocation, askForNotifications, askBackground]) await ask().catch(() => {});
  await Promise.all([refreshFixSupply(), surveyPhone()]);
}

/** Shows the system's prompts that are still unanswered. It never rejects, and stops waiting for them after 8 s. */
export const askForTheNight = () => within(PATIENCE_MS, askInTurn()).catch(() => {});
