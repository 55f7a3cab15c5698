import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile, PickerAsset } from './files.ts';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** Where expo-document-picker and expo-image-picker copy a picked file, on iOS and Android. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

export function openAsset({ uri }: PickerAsset): Blob {
  return new File(uri);
}

/** Opens the share sheet, from which the user saves, prints or sends the file. */
export async function saveFile(filename: string, file: DownloadedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it is deleted on the next save.
  deleteCacheDirectory(DOWNLOAD_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create();
  const cachedFile = new File(directory, filename);
  cachedFile.create();
  cachedFile.write(file.bytes);
  await shareAsync(cachedFile.uri, { mimeType: file.contentType.split(';')[0] });
}

/** Deletes the app's cached copies of saved and picked files. */
export function deleteCachedFiles(): void {
  for (const name of [DOWNLOAD_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES])
    deleteCacheDirectory(name);
}

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
