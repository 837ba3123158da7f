import { phone } from '../phone';

export async function startActivityAsync(action, params) {
  (phone.intents ??= []).push({ action, ...params });
  return { resultCode: 0 };
}
