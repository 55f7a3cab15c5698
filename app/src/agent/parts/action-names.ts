import { attentionKinds } from '@resort-taxi/domain/contract/attention.ts';
import { documentKinds, documentNames } from '@resort-taxi/domain/driver-documents.ts';
import type { Catalogue, Language } from '@resort-taxi/domain/language.ts';
import { attentionNames } from './attention-names.ts';

const actionNames: Partial<Record<string, Catalogue<string>>> = {
  cancel_trip: { en: 'Cancelled the trip', fr: 'A annulé la course' },
  complete_trip: { en: 'Completed the trip', fr: 'A terminé la course' },
  offer_trip: { en: 'Chose a cab', fr: 'A choisi un taxi' },
  replace_cab: { en: 'Replaced the cab', fr: 'A remplacé le taxi' },
  restart_search: { en: 'Searched again', fr: 'A relancé la recherche' },
  move_pickup: { en: 'Moved the pick-up', fr: 'A déplacé le départ' },
  change_destination: { en: 'Changed the destination', fr: 'A modifié la destination' },
  waive_boarding_code: { en: 'Waived the boarding code', fr: 'A levé le code d’embarquement' },
  share_trip: { en: 'Made a tracking link', fr: 'A créé un lien de suivi' },
  revoke_share_link: { en: 'Revoked a tracking link', fr: 'A révoqué un lien de suivi' },
  bill_ride: { en: 'Billed from the track', fr: 'A facturé selon le tracé' },
  retry_capture: { en: 'Retried the capture', fr: 'A relancé le paiement' },
  issue_credit_note: { en: 'Issued a credit note', fr: 'A émis une note de crédit' },
  record_manual_refund: { en: 'Refunded by hand', fr: 'A remboursé manuellement' },
  record_manual_payment: { en: 'Marked as paid', fr: 'A marqué comme payé' },
  refund_tip: { en: 'Refunded the tip', fr: 'A remboursé le pourboire' },
  create_booking: { en: 'Made a booking', fr: 'A créé une réservation' },
  update_booking: { en: 'Changed a booking', fr: 'A modifié une réservation' },
  cancel_booking: { en: 'Cancelled a booking', fr: 'A annulé une réservation' },
  promise_booking: { en: 'Promised a booking to a driver', fr: 'A promis une réservation' },
  withdraw_promise: { en: 'Withdrew a promised booking', fr: 'A retiré une réservation promise' },
  retry_booking_payment: { en: 'Retried a booking’s payment', fr: 'A relancé une réservation' },
  set_snow_margin: { en: 'Set the snow margin', fr: 'A fixé la marge de neige' },
  clear_snow_margin: { en: 'Removed the snow margin', fr: 'A retiré la marge de neige' },
  add_driver: { en: 'Added a driver', fr: 'A ajouté un chauffeur' },
  edit_driver: { en: 'Edited a driver', fr: 'A modifié un chauffeur' },
  verify_driver: { en: 'Verified a driver', fr: 'A vérifié un chauffeur' },
  suspend_driver: { en: 'Suspended a driver', fr: 'A suspendu un chauffeur' },
  close_thread: { en: 'Closed a conversation', fr: 'A fermé une conversation' },
  post_notice: { en: 'Posted a notice', fr: 'A publié un avis' },
  end_notice: { en: 'Ended a notice', fr: 'A retiré un avis' },
  change_tariff: { en: 'Changed the tariff', fr: 'A modifié le tarif' },
  change_settings: { en: 'Changed the settings', fr: 'A modifié les réglages' },
  add_place: { en: 'Added a place', fr: 'A ajouté un lieu' },
  update_place: { en: 'Changed a place', fr: 'A modifié un lieu' },
  retire_place: { en: 'Retired a place', fr: 'A retiré un lieu' },
  restore_place: { en: 'Restored a place', fr: 'A rétabli un lieu' },
  import_places: { en: 'Imported places', fr: 'A importé des lieux' },
  add_agent: { en: 'Added an agent', fr: 'A ajouté un agent' },
  add_manager: { en: 'Added a manager', fr: 'A ajouté un gestionnaire' },
  grant_manager: { en: 'Gave manager rights', fr: 'A accordé les droits de gestion' },
  revoke_manager: { en: 'Removed manager rights', fr: 'A retiré les droits de gestion' },
  erase_guest: { en: 'Erased a guest’s data', fr: 'A effacé les données d’un client' },
  remove_agent: { en: 'Removed an agent', fr: 'A retiré un agent' },
};

for (const kind of attentionKinds) {
  const [en, fr] = [attentionNames.en[kind], attentionNames.fr[kind]];
  actionNames[`take_${kind}`] = { en: `Took: ${en}`, fr: `A pris en charge : ${fr}` };
  actionNames[`clear_${kind}`] = { en: `Cleared: ${en}`, fr: `A retiré : ${fr}` };
}

for (const kind of documentKinds) {
  const [en, fr] = [documentNames.en[kind], documentNames.fr[kind]];
  actionNames[`accept_${kind}`] = { en: `Accepted: ${en}`, fr: `A accepté : ${fr}` };
  actionNames[`reject_${kind}`] = { en: `Rejected: ${en}`, fr: `A refusé : ${fr}` };
  actionNames[`correct_${kind}_expiry`] = {
    en: `Corrected the expiry date: ${en}`,
    fr: `A corrigé la date d’expiration : ${fr}`,
  };
}

/** Falls back to the identifier for an `action` that a newer server recorded. */
export function getActionName(action: string, language: Language): string {
  return actionNames[action]?.[language] ?? action.replaceAll('_', ' ');
}
