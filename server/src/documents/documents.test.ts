import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  createAcceptedDocument,
  createImage,
  getDateInDays,
  samplePdf,
  uploadDocument,
} from '@resort-taxi/test/support/documents.ts';

const TEN_MB = 10 * 2 ** 20;

const listDocuments = async (driver) => (await driver.call(documentRoutes.list)).items;

async function downloadFile(user, document) {
  const response = await user.send(documentRoutes.file, { params: document });
  return Buffer.from(await response.arrayBuffer());
}

test('the owner and agents download the uploaded bytes', async ({ world }) => {
  const driver = await world.driver();
  const document = await uploadDocument(world, driver);
  expect(await downloadFile(driver, document)).toEqual(samplePdf);
  expect(await downloadFile(await world.agent(), document)).toEqual(samplePdf);
});

test('other drivers, riders and anonymous callers cannot download a document', async ({
  world,
}) => {
  const params = await uploadDocument(world, await world.driver());
  const callers = [await world.driver(), await world.rider(), world.client()];
  const responses = await Promise.all(
    callers.map((caller) => caller.send(documentRoutes.file, { params })),
  );
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 401]);
});

test('the file type is detected from the content', async ({ world }) => {
  const driver = await world.driver();
  for (const format of ['jpeg', 'png', 'webp', 'tiff']) {
    const file = await createImage().toFormat(format).toBuffer();
    expect((await uploadDocument(world, driver, { file })).contentType).toBe(`image/${format}`);
  }
});

test('a file that is neither an image nor a PDF is refused', async ({ world }) => {
  const driver = await world.driver();
  const contents = ['', 'plain text', '<svg onload="alert(1)"/>', 'PK\x03\x04', '\x89PNG'];
  for (const content of contents) {
    const file = Buffer.from(content, 'latin1');
    await expect(uploadDocument(world, driver, { file })).rejects.toMatchObject({
      status: 415,
      message: 'That file isn’t a picture or a PDF. Choose a JPEG, PNG or PDF',
    });
  }
});

test('a file of exactly 10 MB is stored', async ({ world }) => {
  const driver = await world.driver();
  const document = await uploadDocument(world, driver, {
    file: Buffer.concat([samplePdf], TEN_MB),
  });
  expect((await downloadFile(driver, document)).length).toBe(TEN_MB);
});

test('a file over 10 MB is refused with the limit', async ({ world }) => {
  const file = Buffer.concat([samplePdf], TEN_MB + 1);
  await expect(uploadDocument(world, await world.driver(), { file })).rejects.toThrow('10 MB');
});

test('a missing, past or implausible expiry date is refused', async ({ world }) => {
  const driver = await world.driver();
  const datesByCode = {
    expiry_missing: undefined,
    expiry_past: getDateInDays(world, -1),
    expiry_too_far: '2207-01-15',
  };
  for (const [code, expiresOn] of Object.entries(datesByCode)) {
    await expect(uploadDocument(world, driver, { expiresOn })).rejects.toMatchObject({ code });
  }
});

test('a photo is resized and stripped of EXIF data', async ({ world }) => {
  const driver = await world.driver();
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 6/1 0/1' } };
  const file = await createImage().withExif(exif).jpeg().toBuffer();
  const photo = await uploadDocument(world, driver, { kind: 'photo', file });
  const metadata = await sharp(await downloadFile(driver, photo)).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([512, 512, undefined]);
});

test('a PDF or a truncated image is refused as a photo', async ({ world }) => {
  const driver = await world.driver();
  const jpeg = await createImage().jpeg().toBuffer();
  for (const file of [samplePdf, jpeg.subarray(0, jpeg.length / 2)]) {
    await expect(uploadDocument(world, driver, { kind: 'photo', file })).rejects.toMatchObject({
      code: 'unreadable_photo',
    });
  }
});

test('a repeated upload returns the first result', async ({ world }) => {
  const driver = await world.driver();
  const document = await uploadDocument(world, driver);
  await world.advance(5);
  expect(await uploadDocument(world, driver, { id: document.id })).toEqual(document);
});

test('an upload under another driver’s document id changes nothing', async ({ world }) => {
  const { id } = await uploadDocument(world, await world.driver());
  const driver = await world.driver();
  const ownDocument = await uploadDocument(world, driver);
  await expect(uploadDocument(world, driver, { id })).rejects.toMatchObject({ code: 'id_taken' });
  expect(await listDocuments(driver)).toEqual([ownDocument]);
});

test('an upload replaces the unreviewed document but not the accepted one', async ({ world }) => {
  const driver = await world.driver();
  const accepted = await createAcceptedDocument(world, driver);
  await world.advance(5);
  await uploadDocument(world, driver);
  const latest = await uploadDocument(world, driver);
  expect((await listDocuments(driver)).map(({ id }) => id)).toEqual([accepted.id, latest.id]);
});

test('uploads are limited to 30 an hour', async ({ world }) => {
  const driver = await world.driver();
  await Promise.all(Array.from({ length: 30 }, () => uploadDocument(world, driver)));
  await expect(uploadDocument(world, driver)).rejects.toMatchObject({ code: 'too_many_uploads' });
});

test('a replaced document is retained for a year, then deleted', async ({ world }) => {
  const driver = await world.driver();
  const params = await createAcceptedDocument(world, driver);
  await createAcceptedDocument(world, driver);
  const getFileStatus = async () =>
    (await (await world.agent()).send(documentRoutes.file, { params })).status;

  await world.advance(365 * DAY);
  expect(await getFileStatus()).toBe(200);
  await world.advance(2 * DAY);
  expect(await getFileStatus()).toBe(404);
});
