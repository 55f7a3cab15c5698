import { buffer } from 'node:stream/consumers';
import { createFormat } from '@resort-taxi/domain/format.ts';
import { town } from '@resort-taxi/domain/town.ts';
import PdfDocument from 'pdfkit';
import { toSingleLine, type BillingDocument } from './document.ts';
import { loadFont, PLACEHOLDER, splitIntoRuns, type TextRun } from './pdf-fonts.ts';
import { documentText } from './text.ts';

export interface PdfFile {
  filename: string;
  contentType: string;
  content: Buffer;
}

// Lengths are in points, on a Letter page that is 612 wide.
const MARGIN = 72;
const CONTENT_WIDTH = 468;
const LABEL_WIDTH = 96;
const AMOUNT_WIDTH = 180;
const ROW_GAP = 7;
const colors = { ink: '#0A1B2E', muted: '#475A70', accent: '#1247D9', line: '#D9E1EA' };

const textStyles = {
  heading: { font: 'bold', size: 18, color: colors.ink },
  company: { font: 'bold', size: 18, color: colors.accent },
  body: { font: 'regular', size: 11, color: colors.ink },
  muted: { font: 'regular', size: 11, color: colors.muted },
  note: { font: 'regular', size: 9, color: colors.muted },
} as const;

interface Cell {
  text: string;
  style: keyof typeof textStyles;
  width: number;
  align?: 'right';
}

/** Rows of cells. A horizontal rule separates one section from the next. */
type Section = Cell[][];

function layOutBody(document: BillingDocument): Section[] {
  const { language, title, company, details, lines, totalLabel, totalCents } = document;
  const { money } = createFormat(language, false);
  const nameWidth = CONTENT_WIDTH - AMOUNT_WIDTH;
  const header: Section = [
    [
      { text: company.name, style: 'company', width: nameWidth },
      { text: title, style: 'heading', width: AMOUNT_WIDTH, align: 'right' },
    ],
  ];
  if (company.gstNumber) {
    const text = documentText[language].gstNumber(company.gstNumber);
    header.push([{ text, style: 'muted', width: CONTENT_WIDTH }]);
  }
  return [
    header,
    details.map(({ label, value }) => [
      { text: label, style: 'muted', width: LABEL_WIDTH },
      { text: value, style: 'body', width: CONTENT_WIDTH - LABEL_WIDTH },
    ]),
    lines.map(({ name, basis = '', cents }) => [
      { text: name, style: 'body', width: CONTENT_WIDTH * 0.4 },
      { text: basis, style: 'muted', width: CONTENT_WIDTH * 0.4 },
      { text: money(cents), style: 'body', width: CONTENT_WIDTH * 0.2, align: 'right' },
    ]),
    [
      [
        { text: totalLabel, style: 'heading', width: nameWidth },
        { text: money(totalCents), style: 'heading', width: AMOUNT_WIDTH, align: 'right' },
      ],
    ],
  ];
}

function listRuns({ text, style }: Cell): TextRun[] {
  return splitIntoRuns(toSingleLine(text), textStyles[style].font);
}

function layOutNotes({ language, notes }: BillingDocument, body: Section[]): Section {
  const runs = body.flat(2).flatMap(listRuns);
  const hasPlaceholder = runs.some(({ text }) => text.includes(PLACEHOLDER));
  const placeholderNote = documentText[language].placeholderNote(PLACEHOLDER);
  return (hasPlaceholder ? [...notes, placeholderNote] : notes).map((text) => [
    { text, style: 'note', width: CONTENT_WIDTH },
  ]);
}

function drawCell(pdf: PDFKit.PDFDocument, cell: Cell): void {
  const { font, size, color } = textStyles[cell.style];
  const { ascent, unitsPerEm } = loadFont(font);
  // By default each font would get a baseline at its own ascent.
  const options = { width: cell.width, align: cell.align, baseline: (-size * ascent) / unitsPerEm };
  const runs = listRuns(cell);
  pdf.fontSize(size).fillColor(color);
  for (const [index, { fontName, text }] of runs.entries()) {
    // @ts-expect-error PDFKit accepts a parsed fontkit font, but @types/pdfkit does not list it.
    pdf.font(loadFont(fontName));
    pdf.text(text, { ...options, continued: index < runs.length - 1 });
  }
}

function drawRow(pdf: PDFKit.PDFDocument, cells: Cell[]): void {
  const top = pdf.y;
  let left = MARGIN;
  let bottom = top;
  for (const cell of cells) {
    pdf.x = left;
    pdf.y = top;
    drawCell(pdf, cell);
    left += cell.width;
    bottom = Math.max(bottom, pdf.y);
  }
  pdf.y = bottom + ROW_GAP;
}

function drawRule(pdf: PDFKit.PDFDocument): void {
  const y = pdf.y + ROW_GAP;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .stroke(colors.line);
  pdf.y = y + 2 * ROW_GAP;
}

export async function renderPdf(document: BillingDocument): Promise<PdfFile> {
  const pdf = new PdfDocument({
    size: 'LETTER',
    margin: MARGIN,
    lang: `${document.language}-${town.country}`,
    displayTitle: true,
    info: { Title: document.title, Author: document.company.name },
  });

  const body = layOutBody(document);
  for (const [index, section] of [...body, layOutNotes(document, body)].entries()) {
    if (index > 0) drawRule(pdf);
    for (const row of section) drawRow(pdf, row);
  }
  pdf.end();
  const content = await buffer(pdf);
  return { filename: document.filename, contentType: 'application/pdf', content };
}
