import { catalogue } from '@resort-taxi/domain/language.ts';

export const statementText = catalogue({
  en: {
    statement: 'Statement',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    rideCount: (count: number) => (count === 1 ? '1 ride' : `${count} rides`),
    grossHint: 'with GST and tips',
    byDay: 'By day',
    cash: (amount: string) => `cash ${amount}`,
    tips: (amount: string) => `tips ${amount}`,
    credited: (amount: string) => `refunded or waived ${amount}`,
    empty: 'Nothing in this month',
    emptyHint: 'Your fares, tips and cash appear here after each ride.',
  },
  fr: {
    statement: 'Relevé',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    rideCount: (count) => (count < 2 ? `${count} course` : `${count} courses`),
    grossHint: 'avec TPS et pourboires',
    byDay: 'Par jour',
    cash: (amount) => `comptant ${amount}`,
    tips: (amount) => `pourboires ${amount}`,
    credited: (amount) => `remboursé ou annulé ${amount}`,
    empty: 'Rien pour ce mois',
    emptyHint: 'Vos courses, vos pourboires et le comptant s’affichent ici après chaque course.',
  },
});
