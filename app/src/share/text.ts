import { catalogue } from '@resort-taxi/domain/language.ts';

export const shareText = catalogue({
  en: {
    title: 'Share trip status',
    explanation:
      'Anyone with this link sees the cab, its plate, its position, the pick-up and the destination until the trip ends.',
    invitation: 'Follow my taxi ride:',
    send: 'Send link',
    copy: 'Copy link',
    copied: 'Link copied',
    failed: 'That didn’t work. Select the link and copy it',
    revoke: 'Stop sharing',
    revoked: 'The link no longer works',
  },
  fr: {
    title: 'Partager l’état de la course',
    explanation:
      'Toute personne ayant ce lien voit le taxi, sa plaque, sa position, le départ et la destination jusqu’à la fin de la course.',
    invitation: 'Suivez ma course en taxi :',
    send: 'Envoyer le lien',
    copy: 'Copier le lien',
    copied: 'Lien copié',
    failed: 'L’opération a échoué. Sélectionnez le lien et copiez-le',
    revoke: 'Arrêter le partage',
    revoked: 'Le lien ne fonctionne plus',
  },
});

export const sharedTripText = catalogue({
  en: {
    map: 'Map of the shared trip',
    titles: {
      scheduled: 'This ride is booked',
      requested: 'Finding a driver',
      accepted: 'The cab is on its way',
      arriving: 'The cab is on its way',
      arrived: 'The cab is at the pick-up',
      in_progress: 'The ride is under way',
      completed: 'This ride has ended',
      cancelled: 'This ride was cancelled',
      no_driver: 'No driver was found',
    },
    scheduledHint: 'The cab appears here once it is on its way.',
    completedHint: 'The cab’s position is no longer shared.',
    interruptedHint: 'If another cab is sent, it appears here.',
    pickupEta: (wait: string, time: string) => `At the pick-up in ${wait}, around ${time}`,
    dropoffEta: (wait: string, time: string) => `At the destination in ${wait}, around ${time}`,
    townTime: (time: string, town: string) => `${time} ${town} time`,
    notFound: 'This link no longer works',
    notFoundHint: 'It was turned off or has expired. Ask the rider for a new one.',
    staleHint: 'Showing the last known status.',
  },
  fr: {
    map: 'Carte de la course partagée',
    titles: {
      scheduled: 'Cette course est réservée',
      requested: 'Recherche d’un chauffeur',
      accepted: 'Le taxi est en route',
      arriving: 'Le taxi est en route',
      arrived: 'Le taxi est au point de départ',
      in_progress: 'La course est en cours',
      completed: 'Cette course est terminée',
      cancelled: 'Cette course a été annulée',
      no_driver: 'Aucun chauffeur n’a été trouvé',
    },
    scheduledHint: 'Le taxi apparaîtra ici dès qu’il sera en route.',
    completedHint: 'La position du taxi n’est plus partagée.',
    interruptedHint: 'Si un autre taxi est envoyé, il apparaîtra ici.',
    pickupEta: (wait, time) => `Au point de départ dans ${wait}, vers ${time}`,
    dropoffEta: (wait, time) => `À destination dans ${wait}, vers ${time}`,
    townTime: (time, town) => `${time}, heure de ${town}`,
    notFound: 'Ce lien ne fonctionne plus',
    notFoundHint: 'Il a été désactivé ou a expiré. Demandez-en un nouveau au passager.',
    staleHint: 'Voici le dernier état connu.',
  },
});
