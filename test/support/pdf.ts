import { extractText } from 'unpdf';

/** The page count and the text of a PDF, with each run of whitespace as one space. */
export async function parsePdf(bytes) {
  const { totalPages, text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return { pageCount: totalPages, text: text.replace(/\s+/g, ' ') };
}
