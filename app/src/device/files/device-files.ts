import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile, PickerAsset } from './files.ts';

export function openAsset({ uri }: PickerAsset): Blob {
  return new File(uri);
}

/** Opens the share sheet, from which the user saves, prints or sends the file. */
export async function saveFile(filename: string, file: DownloadedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it is deleted on the next save.
  deleteSavedFiles();
  const directory = getDownloadDirectory();
  directory.create();
  const cachedFile = new File(directory, filename);
  cachedFile.create();
  cachedFile.write(file.bytes);
  await shareAsync(cachedFile.uri, { mimeType: file.contentType.split(';')[0] });
}

/** Deletes the app's cached copy of the file that `saveFile` shared. */
export function deleteSavedFiles(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}
