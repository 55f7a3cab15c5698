import { placeFieldsSchema } from '@resort-taxi/domain/contract/places.ts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatPlacesCsv } from './format-places.ts';
import { parsePlacesCsv } from './parse-places.ts';

const header = 'label,lat,lng';
const cafeRow = 'Café Névé,50.1163,-122.9574';
const cabinRow = "O'Brien's Cabin,50.15,-122.96";
const cleanCsv = `${header}\n${cafeRow}\n${cabinRow}\n`;
const expectedPlaces = [
  { label: 'Café Névé', lat: 50.1163, lng: -122.9574 },
  { label: "O'Brien's Cabin", lat: 50.15, lng: -122.96 },
];

const parseFile = (content, language = 'en') => parsePlacesCsv(Buffer.from(content), language);
const parsePlaces = (content) => parseFile(content).rows.map(({ fields }) => fields);
const mapCells = (transform) =>
  [header, cafeRow, cabinRow].map((line) => transform(line.split(',')).join(',')).join('\n');
const createRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => `Chalet ${index},50.1,-122.9`).join('\n');

function catchRefusal(content, language = 'en') {
  try {
    parseFile(content, language);
  } catch (refusal) {
    return refusal;
  }
  throw new Error('Expected the file to be refused');
}

describe('gives the same places as a clean file', () => {
  test.each([
    ['a byte-order mark', `\ufeff${cleanCsv}`],
    ['CRLF line endings', cleanCsv.replaceAll('\n', '\r\n')],
    ['CR line endings', cleanCsv.replaceAll('\n', '\r')],
    ['mixed line endings', cleanCsv.replace('\n', '\r\n')],
    ['semicolons', cleanCsv.replaceAll(',', ';')],
    ['tabs', cleanCsv.replaceAll(',', '\t')],
    ['tabs around an empty column', cleanCsv.replaceAll(',', '\t\t')],
    ['semicolons and decimal commas', cleanCsv.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'quoted decimal commas',
      mapCells((cells) => cells.map((cell) => `"${cell.replace('.', ',')}"`)),
    ],
    ['headers in another case', cleanCsv.replace(header, 'LABEL,Lat,Lng')],
    ['headers in full words', cleanCsv.replace(header, 'Name,Latitude (°),Longitude (°)')],
    ['columns in another order', mapCells((cells) => cells.toReversed())],
    ['a trailing delimiter', mapCells((cells) => [...cells, ''])],
    ['spaces around cells', mapCells((cells) => cells.map((cell) => ` ${cell} `))],
    ['a title row', `Places, winter 2027\n\n${cleanCsv.replaceAll(',', ';')}`],
    ['Excel’s sep= line', `sep=,\n${cleanCsv}`],
    ['blank rows', `${header}\n\n${cafeRow}\n,,\n  \n${cabinRow}\n,,\n`],
    ['decomposed accents', cleanCsv.normalize('NFD')],
    ['no-break spaces', cleanCsv.replaceAll(' ', '\u00a0')],
    ['curly apostrophes', cleanCsv.replaceAll("'", '’')],
    ['typographic minus signs', cleanCsv.replaceAll('-', '−')],
    ['hemisphere letters', cleanCsv.replace('50.15,-122.96', '50.15° N,122.96° W')],
    ['exponents', cleanCsv.replace('50.15', '5.015E+01')],
  ])('with %s', (_, content) => {
    expect(parsePlaces(content)).toEqual(expectedPlaces);
  });
});

describe('refuses a file and names the cause', () => {
  const zipHeader = [0x50, 0x4b, 0x03, 0x04, 0x14, 0x00, 0x06, 0x00, 0x08, 0x00, 0xee, 0x9d];

  test.each([
    ['Windows-1252 text', Buffer.from(cleanCsv, 'latin1'), /not UTF-8/],
    ['UTF-16 text', Buffer.from(`\ufeff${cleanCsv}`, 'utf16le'), /not UTF-8/],
    ['a workbook', zipHeader, /\.xlsx/],
    ['no content', '', /empty/],
    ['only a header', header, /no rows/],
    ['no header', cafeRow, /Missing column: label, lat, lng\./],
    ['a missing column', 'label;lat\nHut;50.1', /Missing column: lng\./],
    ['a duplicate column', `${header},lat\n${cafeRow},50.2`, /More than one column could be lat/],
    ['whole lines in quotes', `"${header}"\n"${cafeRow}"`, /single cell/],
    ['an unclosed quote', `${header}\n${cafeRow}\n"${cabinRow}`, /Row 3: A quotation mark/],
    ['20,001 rows', `${header}\n${createRows(20_001)}`, /more than 20,000 rows/],
    ['hundreds of columns', `${header}${',x'.repeat(200)}\n${cafeRow}`, /more than 200 columns/],
  ])('with %s', (_, content, expectedMessage) => {
    expect(() => parseFile(content)).toThrow(expectedMessage);
  });
});

describe('refuses a row and names the cause', () => {
  test.each([
    ['Hut,-122.95,50.11', /swapped/],
    ['Hut,50.11,122.95', /minus sign/],
    ['Hut,43.65,-79.38', /Outside our service area/],
    ['Hut,410.11,-122.95', /Outside our service area/],
    ['Hut,50,11,-122,95', /5 cells under 3 named columns.*decimal comma/],
    ['Hut,,-122.95', /lat is empty/],
    [',50.11,-122.95', /label is empty/],
    ['Hut,n/a,-122.95', /lat “n\/a” is not a number/],
    ['Hut,0x32,-122.95', /lat “0x32” is not a number/],
    ['#NAME?,50.11,-122.95', /spreadsheet error/],
    ['Hut\0,50.11,-122.95', /control or unreadable/],
    [`${'x'.repeat(121)},50.11,-122.95`, /label is longer than 120/],
    ['CAFE  NEVE,50.11,-122.95', /Duplicate label.*row 2/],
  ])('%j', (line, expectedMessage) => {
    expect(catchRefusal(`${header}\n${cafeRow}\n${line}`).details.errors).toEqual([
      { row: 3, message: expect.stringMatching(expectedMessage) },
    ]);
  });
});

test('an unknown kind is refused with the list of kinds', () => {
  expect(() => parseFile(`${header},kind\n${cafeRow},bistro`)).toThrow(/“bistro”.*lodging, lift/);
});

test('a place above the header is an error, not a title', () => {
  expect(() => parseFile(`${cafeRow}\n${header}\n${cabinRow}`)).toThrow(
    /Row 1: .*above the header/,
  );
});

test('rows are numbered as a spreadsheet shows them', () => {
  const content = `Title\n\n${header}\n"Two\nlines",50.1,-122.9\n\nHut,,`;
  expect(catchRefusal(content).details.errors).toMatchObject([{ row: 6 }]);
});

test('all errors are counted and the first hundred are listed', () => {
  const { details } = catchRefusal(`${header}\n${'Hut,,\n'.repeat(150)}`);
  expect(details.errorCount).toBe(150);
  expect(details.errors).toHaveLength(100);
});

test('row errors are in the caller’s language', () => {
  expect(catchRefusal(`${header}\nHut,,`, 'fr').details.errors[0].message).toBe('lat est vide');
});

test('unknown columns are ignored and reported', () => {
  const { rows, ignoredColumns } = parseFile(`${header},Notes\n${cafeRow},Gate code 1234`);
  expect(rows[0].fields).toEqual(expectedPlaces[0]);
  expect(ignoredColumns).toEqual(['Notes']);
});

test('an exported place is imported unchanged', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...`aé雪 ,;"'=+-@\t\n`), maxLength: 12 });
  fc.assert(
    fc.property(anyText, anyText, (labelPrefix, pickupNote) => {
      const place = placeFieldsSchema.parse({
        ...expectedPlaces[0],
        label: `${labelPrefix}x`,
        aliases: ['=Neve', 'Coffee'],
        pickupNote,
      });
      expect(parsePlaces(formatPlacesCsv([place]))).toEqual([place]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
