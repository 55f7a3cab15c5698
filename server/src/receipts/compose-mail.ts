import { createFormat } from '@resort-taxi/domain/format.ts';
import type { Mail } from '../providers.ts';
import { toSingleLine, type BillingDocument } from './document.ts';
import { renderPdf } from './render-pdf.ts';
import { documentText } from './text.ts';

function renderPlainText(document: BillingDocument): string {
  const { language, title, company, details, lines, totalLabel, totalCents, notes } = document;
  const text = documentText[language];
  const { money } = createFormat(language, false);
  const formatRow = (label: string, value: string): string => label + text.labelSeparator + value;
  const paragraphs = [
    company.gstNumber ? [company.name, text.gstNumber(company.gstNumber)] : [company.name],
    [title, ...details.map(({ label, value }) => formatRow(label, value))],
    lines.map(({ name, basis, cents }) =>
      formatRow(basis ? `${name} (${basis})` : name, money(cents)),
    ),
    [formatRow(totalLabel, money(totalCents))],
    notes,
  ];
  return paragraphs.map((paragraph) => paragraph.map(toSingleLine).join('\n')).join('\n\n');
}

/** A plain-text e-mail of `document` for the address `to`, with the PDF attached. */
export async function composeMail(document: BillingDocument, to: string): Promise<Mail> {
  return {
    to,
    subject: toSingleLine(`${document.title} · ${document.company.name}`),
    text: renderPlainText(document),
    attachments: [await renderPdf(document)],
  };
}
