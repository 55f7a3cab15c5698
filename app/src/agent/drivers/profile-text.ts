import { catalogue } from '@resort-taxi/domain/language.ts';

export const profileText = catalogue({
  en: {
    add: 'Add driver',
    edit: 'Edit vehicle',
    save: 'Save',
    contactHint: 'What they sign in with. They don’t need an account yet.',
    labels: {
      contact: 'E-mail or phone',
      cabNumber: 'Cab number',
      plate: 'Plate',
      vehicleMake: 'Make and model',
      vehicleColour: 'Colour',
      seats: 'Passenger seats',
      licenceNo: 'Licence number',
      hasSkiRack: 'Ski rack',
      hasRamp: 'Wheelchair ramp',
    },
    errors: {
      contact: 'Enter an e-mail address or a phone number',
      cabNumber: 'Enter 1 to 9999',
      plate: 'Enter the plate',
      vehicleMake: 'Enter the make',
      vehicleColour: 'Enter the colour',
      seats: 'Enter 1 to 24',
    },
  },
  fr: {
    add: 'Ajouter un chauffeur',
    edit: 'Modifier le véhicule',
    save: 'Enregistrer',
    contactHint: 'Ce qui lui sert à se connecter. Aucun compte n’est requis pour l’instant.',
    labels: {
      contact: 'Courriel ou téléphone',
      cabNumber: 'Numéro du taxi',
      plate: 'Plaque',
      vehicleMake: 'Marque et modèle',
      vehicleColour: 'Couleur',
      seats: 'Places passagers',
      licenceNo: 'Numéro de permis',
      hasSkiRack: 'Porte-skis',
      hasRamp: 'Rampe d’accès',
    },
    errors: {
      contact: 'Indiquez un courriel ou un numéro de téléphone',
      cabNumber: 'Indiquez de 1 à 9999',
      plate: 'Indiquez la plaque',
      vehicleMake: 'Indiquez la marque',
      vehicleColour: 'Indiquez la couleur',
      seats: 'Indiquez de 1 à 24',
    },
  },
});
