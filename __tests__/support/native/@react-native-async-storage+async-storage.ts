import { nativeCalls, phone } from '../phone';

const native = nativeCalls();

export default {
  multiGet: native('storage.read', (keys) => keys.map((key) => [key, phone.storage.get(key) ?? null])),
  multiSet: native('storage.write', (pairs) =>
    pairs.forEach(([key, value]) => phone.storage.set(key, value)),
  ),
};
