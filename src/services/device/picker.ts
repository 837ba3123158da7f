import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { t } from '../../i18n';

/** `uri` is a passing copy that the system may purge: keep it with `files.copyIn`. `mime` is '' if unknown. */
export type Picked = { uri: string; name: string; mime: string; bytes: number };

/** A picker gives null if the skipper backs out. */
export type Picker = {
  hasCamera: boolean;
  /** `inPlace` is for huge files, which Android would otherwise copy on its main thread. */
  document: (mimeTypes: string[], options?: { inPlace: boolean }) => Promise<Picked | null>;
  photo: (from: 'camera' | 'library') => Promise<Picked | null>;
};

const PHOTO_OPTIONS = {
  quality: 0.7,
  // JPEG in place of HEIC, which many of those who are sent a receipt cannot open.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const pickedAt = (uri: string, name?: string | null, mime?: string, bytes?: number): Picked => ({
  uri,
  name: name ?? uri.slice(uri.lastIndexOf('/') + 1),
  mime: mime ?? '',
  bytes: bytes ?? new File(uri).size,
});

export const picker: Picker = {
  // Before Android 10 the camera also needs the storage permission, which the app does not hold.
  hasCamera: !(Platform.OS === 'android' && Platform.Version < 29),
  async document(type, options) {
    const copyToCacheDirectory = !(options?.inPlace && Platform.OS === 'android');
    const asset = (await getDocumentAsync({ type, copyToCacheDirectory })).assets?.[0];
    return asset ? pickedAt(asset.uri, asset.name, asset.mimeType, asset.size) : null;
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
