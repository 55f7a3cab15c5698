import { getDocumentAsync } from 'expo-document-picker';
import { openAsset } from './device-files';
import type { PickedFile } from './files.ts';

/** Opens the system's file picker. Resolves to null if the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, uri: asset.uri, content: openAsset(asset) } : null;
}
