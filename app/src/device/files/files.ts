export interface PickedFile {
  name: string;
  /** A local URI that an image view can display. */
  uri: string;
  content: Blob;
}

/** A result of the document picker or the image picker. Only browsers set `file`. */
export interface PickerAsset {
  uri: string;
  file?: Blob;
}

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}
