import { phone } from '../phone';

/** The build has no key for Google's map unless a test gives it one, before the launch. */
export function buildWithGoogleKeys(keys = { android: true, ios: true }) {
  phone.googleKeys = keys;
}

export default {
  get expoConfig() {
    return { version: '1.0.0', extra: { googleMaps: phone.googleKeys ?? { android: false, ios: false } } };
  },
};
