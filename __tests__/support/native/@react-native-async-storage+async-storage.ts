import { phone } from '../phone';

export default {
  multiGet: async (keys) => keys.map((key) => [key, phone.storage.get(key) ?? null]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => phone.storage.set(key, value)),
};
