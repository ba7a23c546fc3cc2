import { PHOTO_SIZES } from '@retail-merchant/core/photos';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { compressPhoto } from './compress';
import { fileAt } from './files';

async function uploadOf(uri: string) {
  const form = new FormData();
  form.append('file', await fileAt(uri));
  return form;
}

/** Any type is offered, since phones disagree on what type a CSV file has. The server judges the content. */
export async function pickFile() {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return picked && { name: picked.name, bytes: picked.size ?? 0, blob: await fileAt(picked.uri) };
}

/** Each photo comes as a function that compresses it, so that they can be worked through one at a time. */
export async function pickPhotos(source: 'camera' | 'library', limit: number) {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('The camera is turned off for this app. Allow it in Settings, or choose a photo instead.');
  }
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: limit }));
  return (assets ?? []).map((photo) => async () => uploadOf(await compressPhoto(photo, PHOTO_SIZES.full)));
}
