import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { t } from '../../i18n';

/** `uri` is a passing copy that the system may purge: keep it with `files.copyIn`. `mime` is '' if unknown. */
export type Picked = { uri: string; name: string; mime: string; bytes: number };

/** Each gives null if the skipper backs out. */
export type Picker = {
  document: (mimeTypes: string[]) => Promise<Picked | null>;
  photo: (from: 'camera' | 'library') => Promise<Picked | null>;
};

const PHOTO_OPTIONS = {
  quality: 0.7,
  // JPEG in place of HEIC, which many of those who are sent a receipt cannot open.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

// The pickers' own sizes are optional, so the copy is measured.
const pickedAt = (uri: string, name?: string | null, mime?: string): Picked => ({
  uri,
  name: name ?? uri.slice(uri.lastIndexOf('/') + 1),
  mime: mime ?? '',
  bytes: new File(uri).size,
});

export const picker: Picker = {
  async document(type) {
    const asset = (await getDocumentAsync({ type })).assets?.[0];
    return asset ? pickedAt(asset.uri, asset.name, asset.mimeType) : null;
  },
  async photo(from) {
    // The system's photo chooser needs no permission.
    if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      throw new Error(t('maintenance.receipt.noCamera'));
    const launch = from === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch(PHOTO_OPTIONS)).assets?.[0];
    return asset ? pickedAt(asset.uri, asset.fileName, asset.mimeType ?? 'image/jpeg') : null;
  },
};
