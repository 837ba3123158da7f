import { getDocumentAsync } from 'expo-document-picker';
import type { Picker } from './picker';

export const picker: Picker = {
  async document(type) {
    // Left to its default, the library reads the whole file into a string.
    const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    return asset
      ? { uri: asset.uri, name: asset.name, mime: asset.mimeType ?? '', bytes: asset.size ?? 0 }
      : null;
  },
  // A phone's browser offers its camera in the chooser itself.
  hasCamera: false,
  photo: () => picker.document(['image/*']),
};
