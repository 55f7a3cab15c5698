import { z } from 'zod';
import { byId, nothing, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

export function getReceiptFilename(receiptNumber: number): string {
  return `receipt-${receiptNumber}.pdf`;
}

export const emailReceiptSchema = z.object({
  /** Defaults to the rider's own address. A driver must always give one. */
  address: text(254).min(1).optional(),
});

export const receiptRoutes = {
  pdf: route({
    method: 'GET',
    path: '/v1/trips/:id/receipt.pdf',
    summary: 'The receipt as a PDF in the rider’s language; 404 where nothing was charged',
    access: roles,
    params: byId,
  }),
  email: route({
    method: 'POST',
    path: '/v1/trips/:id/receipt/email',
    summary: 'E-mail the receipt with its PDF; the address is not stored',
    access: roles,
    params: byId,
    body: emailReceiptSchema,
    response: nothing,
  }),
};

export const receiptRefusals = refusals({
  invalid_email: {
    status: 422,
    en: 'Enter an e-mail address, such as name@example.com',
    fr: 'Entrez une adresse courriel, par exemple nom@example.com',
  },
  email_undeliverable: {
    status: 422,
    en: 'That address doesn’t accept e-mail. Check its spelling',
    fr: 'Cette adresse n’accepte pas de courriels. Vérifiez son orthographe',
  },
  too_many_receipt_emails: {
    status: 429,
    en: 'Too many e-mails were sent. Try again in an hour, or download the PDF',
    fr: 'Trop de courriels ont été envoyés. Réessayez dans une heure ou téléchargez le PDF',
  },
  email_not_sent: {
    status: 503,
    en: 'The e-mail couldn’t be sent. Try again',
    fr: 'Le courriel n’a pas pu être envoyé. Réessayez',
  },
});
