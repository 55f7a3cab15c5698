import { receiptRoutes } from '@resort-taxi/domain/contract/receipts.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { parsePdf } from '@resort-taxi/test/support/pdf.ts';
import { about, cards, dropoff, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

async function downloadPdf(user, trip) {
  const response = await user.send(receiptRoutes.pdf, about(trip));
  expect(response.headers.get('content-type')).toBe('application/pdf');
  return parsePdf(await response.arrayBuffer());
}

async function downloadPdfAfterRide(world, riderDetails, tripDetails = {}) {
  const rider = await world.rider(riderDetails);
  const { trip } = await rideUntil(world, 'completed', { rider, ...tripDetails });
  return downloadPdf(rider, trip);
}

test('the PDF shows the company, its GST number, town time and the fare lines', async ({
  world,
}) => {
  const { text } = await downloadPdfAfterRide(world, {});

  expect(text).toContain('Resort Taxi Receipt 1 GST number 123456789 RT0001');
  expect(text).toContain('Date Jan 15, 2027 · 10:10 a.m.');
  expect(text).toContain(
    'Base fare $4.00 Distance 5.00 km × $2.20 $11.00 Time 10 min × $0.45 $4.50 GST 5% $0.98 Total $20.48',
  );
});

test('a French-speaking rider’s PDF is in French, also when an agent downloads it', async ({
  world,
}) => {
  const rider = await world.rider({ language: 'fr' });
  const { trip } = await rideUntil(world, 'completed', { rider });

  const { text } = await downloadPdf(await world.agent(), trip);
  expect(text).toContain('TPS 5 % 0,98 $ Total 20,48 $');
});

test.for([
  ['accented, Greek and Cyrillic', 'Łukasz Nguyễn Ελένη Дмитрий'],
  ['Japanese, Korean and Chinese', '髙橋さくら Emi 김민준 陳大文 张伟'],
])('%s names are printed as they are', async ([, name], { world }) => {
  const { text } = await downloadPdfAfterRide(world, { name });

  expect(text).toContain(name);
  expect(text).not.toContain('□');
});

test('characters outside the fonts become placeholders that a note explains', async ({ world }) => {
  const { text } = await downloadPdfAfterRide(world, { name: 'มด Mot' });

  expect(text).toContain('Passenger □□ Mot');
  expect(text).toContain('□ stands for a character that this PDF can’t print');
});

test('the longest place labels fit on one page', async ({ world }) => {
  const stops = {
    pickup: { ...pickup, label: 'W'.repeat(200) },
    dropoff: { ...dropoff, label: 'W\n'.repeat(100) },
  };
  const { pageCount } = await downloadPdfAfterRide(world, { name: 'W'.repeat(100) }, stops);

  expect(pageCount).toBe(1);
});

test('the driver’s PDF leaves out the rider’s card', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'completed', { card: cards.good });

  expect((await downloadPdf(rider, trip)).text).toContain('Card ending 4242');
  expect((await downloadPdf(driver, trip)).text).not.toContain('4242');
});

test('another rider cannot download the PDF', async ({ world }) => {
  const { trip } = await rideUntil(world, 'completed');
  const otherRider = await world.rider();

  expect((await otherRider.send(receiptRoutes.pdf, about(trip))).status).toBe(404);
});
