import * as ImagePicker from 'expo-image-picker';

export type PictureSource = 'library' | 'camera';

export async function pickPicture(
  source: PictureSource,
): Promise<{ uri: string; mimeType?: string } | 'denied' | 'dismissed'> {
  const [ask, launch] =
    source === 'camera'
      ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
      : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
  if (!(await ask()).granted) return 'denied';
  const { assets } = await launch({ mediaTypes: ['images'], quality: 1 });
  return assets?.[0] ?? 'dismissed';
}
