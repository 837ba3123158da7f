import { phone } from '../phone';
import { getDocumentAsync } from './expo-document-picker';

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' };
export const launchCameraAsync = getDocumentAsync;
export const launchImageLibraryAsync = getDocumentAsync;
export const requestCameraPermissionsAsync = async () => ({ granted: !phone.cameraDenied });
