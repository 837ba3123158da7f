import { parse } from 'node:path';
import { phone } from '../phone';

export const setAudioModeAsync = async (mode) => void (phone.audioMode = mode);

export function createAudioPlayer(source) {
  const player = {
    sound: parse(source).name,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    remove: () => void phone.players.delete(player),
  };
  phone.players.add(player);
  return player;
}
