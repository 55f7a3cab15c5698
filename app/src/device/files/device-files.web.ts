import type { DownloadedFile, PickerAsset } from './files.ts';

/** Safari reads an object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function openAsset({ file }: PickerAsset): Blob {
  if (!file) throw new Error('The picker returned an asset without `file`');
  return file;
}

/** Starts a browser download. */
export function saveFile(filename: string, file: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.bytes], { type: file.contentType }));
  link.download = filename;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve();
}

export function deleteCachedFiles(): void {
  // The web app keeps no copy of a saved or picked file.
}
