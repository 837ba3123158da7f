import { createStore } from 'zustand/vanilla';
import type { Boat } from '../lib/boat/boat';
import { readBoat, writeBoat } from './db/boat';

export const boatState = createStore<{ boat: Boat | null }>(() => ({ boat: null }));

export const loadBoat = async () => boatState.setState({ boat: await readBoat() });

export async function saveBoat(boat: Boat) {
  await writeBoat(boat);
  boatState.setState({ boat });
}
