import * as ImagePicker from 'expo-image-picker';
import { localFile } from '@/storage/localFile';
import { preparePicture, type Picture } from './prepare';

export type PictureSource = 'library' | 'camera';
export type Picked = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'mimeType'>;

async function isDenied(source: PictureSource) {
  if (source === 'camera') return !(await ImagePicker.requestCameraPermissionsAsync()).granted;
  // The system's picker needs no permission, so none is asked for. An earlier refusal is still respected.
  return (await ImagePicker.getMediaLibraryPermissionsAsync()).status === 'denied';
}

export async function pickPicture(source: PictureSource): Promise<Picked | 'denied' | 'dismissed'> {
  if (await isDenied(source)) return 'denied';
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'], quality: 1 });
  return assets?.[0] ?? 'dismissed';
}

/** What was picked just before Android, short of memory, closed the app behind the camera. */
export async function interruptedPick(): Promise<Picked | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}

/** The picker's copy is ours to delete, and is the one that still has the photo's location. */
export const preparePicked = ({ uri, mimeType }: Picked): Promise<Picture> =>
  preparePicture(uri, mimeType).finally(() => localFile.discard(uri));
