import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { receiptRoutes } from '@resort-taxi/domain/contract/receipts.ts';
import { csvRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { downloadCsv, issueCreditNote } from '../support/billing.ts';
import { createBooking } from '../support/bookings.ts';
import { parsePdf } from '../support/pdf.ts';
import { about, pickup, rideUntil } from '../support/rides.ts';
import { startWorld } from '../support/world.ts';

/** Has a meaning in spreadsheets, HTML, PDF strings, SQL and mail headers. */
const userText = `=1+1 <b>) Tj ('";\r\nBcc: x@example.com`;
const singleLineText = userText.replace('\r\n', ' ');
let world, manager, rider, trip;

beforeAll(async () => {
  world = await startWorld({ settings: { company: { name: userText, gstNumber: '', phone: '' } } });
  manager = await world.agent({ name: userText });
  rider = await world.rider({ name: userText });
  const cab = { plate: userText, licenceNo: userText };
  const driver = await world.driver({ name: userText, at: pickup, cab });
  ({ trip } = await rideUntil(world, 'completed', {
    rider,
    driver,
    pickup: { ...pickup, label: userText },
  }));
  await issueCreditNote(manager, trip, 100, { reason: userText });
  await createBooking(world, rider);
});
afterAll(() => world.stop());

test('a receipt e-mail keeps users’ text on one line, in its subject too', () => {
  const [{ subject, text }] = world.providers.mailbox.to(rider.email);

  expect(subject).toContain(singleLineText);
  expect(text).not.toMatch(/^Bcc/m);
});

test('a PDF prints users’ text literally', async () => {
  const response = await rider.send(receiptRoutes.pdf, about(trip));

  expect((await parsePdf(await response.arrayBuffer())).text).toContain(singleLineText);
});

test('a download’s file name has no users’ text', async () => {
  const { headers } = await rider.send(receiptRoutes.pdf, about(trip));

  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="receipt-\d+\.pdf"$/);
});

test.for(['receipts', 'creditNotes', 'drivers', 'trips', 'shifts'])(
  'the %s export keeps users’ text in one cell that is not a formula',
  async (reportName) => {
    const query = { from: '2027-01-01', to: '2027-01-31' };

    const rows = await downloadCsv(manager, csvRoutes[reportName], { query });

    const cells = rows.flatMap(Object.values).filter((cell) => cell.includes('1+1'));
    expect(new Set(cells)).toEqual(new Set([`'${userText}`]));
  },
);

test.for([
  ['Bcc', 1],
  ['%', 0],
  ['B_c', 0],
  ['.*', 0],
  ['!nobody', 0],
  ["' or ''='", 0],
])('a search for %s has %i matches', async ([text, expectedCount]) => {
  const trips = await manager.call(agentTripRoutes.search, { query: { q: text } });
  const bookings = await manager.call(bookingRoutes.list, { query: { search: text } });

  expect([trips.items.length, bookings.items.length]).toEqual([expectedCount, expectedCount]);
});
