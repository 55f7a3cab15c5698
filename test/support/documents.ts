import { randomUUID } from 'node:crypto';
import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { addSeconds, DAY, townDate } from '@resort-taxi/domain/time.ts';
import sharp from 'sharp';

export const samplePdf = Buffer.from('%PDF-1.4\n1 0 obj <<>> endobj\ntrailer <<>>\n%%EOF\n');

/** Returns a sharp pipeline: choose a format, then call `toBuffer`. */
export const createImage = (width = 900, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: '#3a7d6b' } });

export const getDateInDays = (world, days) => townDate(addSeconds(world.clock.now(), days * DAY));

/** Uploads a PDF licence that is valid for a year, unless `options` override that. */
export const uploadDocument = (world, driver, { file = samplePdf, ...query } = {}) =>
  driver.call(documentRoutes.upload, {
    query: { id: randomUUID(), kind: 'licence', expiresOn: getDateInDays(world, 365), ...query },
    file,
  });

export async function createAcceptedDocument(world, driver, options = {}) {
  const document = await uploadDocument(world, driver, options);
  const agent = await world.agent();
  await agent.call(documentRoutes.accept, { params: document });
  return document;
}
