import { catalogue } from '@resort-taxi/domain/language.ts';

export const deletionsText = catalogue({
  en: {
    title: 'Deletions',
    subtitle: 'Each runs by itself on its due date, unless its owner withdraws it',
    pending: 'Pending deletions',
    empty: 'No pending deletions',
    emptyHint: 'People request deletion from their Account screen.',
    account: 'Account',
    role: 'Role',
    requested: 'Requested',
    due: 'Due',
    onTrip: (deadline: string) => `On a trip · ${deadline} at the latest`,
    eraseGuest: 'Erase a guest',
    eraseGuestHint:
      'For someone who booked by phone. Their name, number, addresses and routes are erased at once. This cannot be undone.',
    phone: 'Phone number',
    phoneMissing: 'Enter the number that they booked with',
    name: 'Guest’s name (optional)',
    nameHint: 'For a shared number, such as a hotel desk. Empty erases every guest on the number.',
    erase: 'Erase now',
    erased: (count: number) => `Erased ${count} ${count === 1 ? 'booking' : 'bookings'}`,
  },
  fr: {
    title: 'Suppressions',
    subtitle: 'Chacune se fait d’elle-même à l’échéance, sauf si la demande est retirée',
    pending: 'Suppressions en attente',
    empty: 'Aucune suppression en attente',
    emptyHint: 'La demande se fait depuis l’écran Compte.',
    account: 'Compte',
    role: 'Rôle',
    requested: 'Demande',
    due: 'Échéance',
    onTrip: (deadline) => `En course · au plus tard le ${deadline}`,
    eraseGuest: 'Effacer un client',
    eraseGuestHint:
      'Pour une personne qui a réservé par téléphone. Ses nom, numéro, adresses et trajets sont effacés aussitôt. C’est irréversible.',
    phone: 'Numéro de téléphone',
    phoneMissing: 'Entrez le numéro utilisé pour réserver',
    name: 'Nom du client (facultatif)',
    nameHint:
      'Pour un numéro partagé, comme celui d’un hôtel. Sans nom, tous ses clients sont effacés.',
    erase: 'Effacer maintenant',
    erased: (count) => `${count} ${count === 1 ? 'réservation effacée' : 'réservations effacées'}`,
  },
});
