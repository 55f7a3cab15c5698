import {
  documentMimeTypes,
  documentRefusals,
  imageMimeTypes,
} from '@resort-taxi/domain/contract/documents.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { DocumentKind } from '@resort-taxi/domain/driver-documents.ts';

// sharp and file-type are imported on first use: uploads are rare, and together they take 13 MB.

const PHOTO_SIZE_PX = 512;

interface StoredFile {
  contentType: string;
  filename: string;
  content: Buffer;
}

/** Riders download the photo, so it is made small and loses its EXIF data, such as a GPS position. */
async function encodePhoto(content: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    // Some cameras write JPEGs that decode with warnings.
    return await sharp(content, { autoOrient: true, failOn: 'error' })
      .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal(documentRefusals.unreadable_photo);
  }
}

/** Detects the file type from `content`, and refuses a type that `kind` does not allow. */
export async function prepareFile(kind: DocumentKind, content: Buffer): Promise<StoredFile> {
  const { fileTypeFromBuffer } = await import('file-type');
  const { mime = '', ext } = (await fileTypeFromBuffer(content)) ?? {};
  if (kind === 'photo') {
    if (!imageMimeTypes.includes(mime)) throw new Refusal(documentRefusals.unreadable_photo);
    return {
      contentType: 'image/jpeg',
      filename: 'photo.jpg',
      content: await encodePhoto(content),
    };
  }
  if (!documentMimeTypes.includes(mime)) throw new Refusal(documentRefusals.unsupported_file_type);
  return { contentType: mime, filename: `${kind}.${ext}`, content };
}
