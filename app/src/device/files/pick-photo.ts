import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openAsset } from './device-files';
import type { PickedFile } from './files.ts';

const photoOptions: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.6,
  // iOS then converts HEIC, which most browsers cannot display, to JPEG.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export class CameraPermissionError extends Error {}

/** Opens the photo library. Resolves to null if the user cancels. */
export async function pickPhoto(): Promise<PickedFile | null> {
  return toPickedFile(await launchImageLibraryAsync(photoOptions));
}

/** Opens the camera. Resolves to null if the user cancels; throws `CameraPermissionError`. */
export async function takePhoto(camera: 'front' | 'back'): Promise<PickedFile | null> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError('Camera permission is not granted');
  return toPickedFile(await launchCameraAsync({ ...photoOptions, cameraType: CameraType[camera] }));
}

function toPickedFile({ assets }: ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return { name: asset.fileName ?? 'photo.jpg', uri: asset.uri, content: openAsset(asset) };
}
