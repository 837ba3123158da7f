import AsyncStorage from '@react-native-async-storage/async-storage';
import { within } from './queue';

// Small values kept outside the database, for when it is the database that fails. Neither call ever rejects.

const LIMIT_MS = 2000;
const keyOf = (name: string) => `spare.${name}`;

export const getSpare = <State>(name: string) =>
  within(LIMIT_MS, AsyncStorage.multiGet([keyOf(name)]))
    .then(([pair]) => JSON.parse(pair?.[1] ?? 'null') as State | null)
    .catch(() => null);

export const putSpare = (name: string, state: unknown) =>
  within(LIMIT_MS, AsyncStorage.multiSet([[keyOf(name), JSON.stringify(state)]])).catch(() => {});
