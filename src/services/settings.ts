import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt';
import { createStore } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '../lib/settings/settings';

const DEFAULTS = settingsSchema.parse({});
const PREFIX = 'settings.';

export const settings = createStore<Settings>(() => DEFAULTS);

export async function loadSettings() {
  const stored = await AsyncStorage.multiGet(Object.keys(DEFAULTS).map((name) => PREFIX + name));
  const entries = stored.map(([key, json]) => [key.slice(PREFIX.length), attempt(JSON.parse, json)]);
  settings.setState(settingsSchema.parse(Object.fromEntries(entries)));
}

/** Takes effect at once, even if it cannot be saved. A key each, so that no write can spoil another setting. */
export async function changeSettings(change: Partial<Settings>) {
  settings.setState(change);
  await AsyncStorage.multiSet(
    Object.entries(change).map(([name, value]) => [PREFIX + name, JSON.stringify(value)]),
  );
}
