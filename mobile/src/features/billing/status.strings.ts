import { defineStrings } from '@/i18n';

export const useStatusText = defineStrings('subscription', {
  subscription: { en: 'Subscription', es: 'Suscripción', de: 'Abo', fr: 'Abonnement' },
  notSubscribed: { en: 'Free plan', es: 'Plan gratuito', de: 'Kostenlose Version', fr: 'Version gratuite' },
  freePlan: {
    en: '{{count}} free check a week',
    es: '{{count}} revisión gratis a la semana',
    de: '{{count}} Gratis-Prüfung pro Woche',
    fr: '{{count}} analyse gratuite par semaine',
  },
  subscribeOrRestore: {
    en: 'Subscribe or restore',
    es: 'Suscribirse o restaurar',
    de: 'Abonnieren oder wiederherstellen',
    fr: 'S’abonner ou restaurer',
  },
  renewsOn: {
    en: 'Renews on {{date}}',
    es: 'Se renueva el {{date}}',
    de: 'Verlängert sich am {{date}}',
    fr: 'Se renouvelle le {{date}}',
  },
  endsOn: {
    en: "Ends on {{date}} and won't renew",
    es: 'Termina el {{date}} y no se renovará',
    de: 'Endet am {{date}} und verlängert sich nicht',
    fr: 'Prend fin le {{date}}, sans renouvellement',
  },
  paymentProblem: {
    en: 'Payment problem',
    es: 'Problema con el pago',
    de: 'Zahlungsproblem',
    fr: 'Problème de paiement',
  },
  accessUntil: {
    en: 'You can keep checking until {{date}}',
    es: 'Puedes seguir revisando hasta el {{date}}',
    de: 'Du kannst bis {{date}} weiter prüfen',
    fr: 'Vous pouvez continuer jusqu’au {{date}}',
  },
  pastDue: {
    en: "The store couldn't take your last payment. Update your payment method there to keep your subscription.",
    es: 'La tienda no pudo cobrar tu último pago. Actualiza allí tu método de pago para conservar la suscripción.',
    de: 'Der Store konnte deine letzte Zahlung nicht einziehen. Aktualisiere dort deine Zahlungsart, um dein Abo zu behalten.',
    fr: 'La boutique n’a pas pu prélever votre dernier paiement. Mettez-y à jour votre moyen de paiement pour garder votre abonnement.',
  },
  billedTwice: {
    en: 'You have more than one subscription, and each is billed. You only need one: cancel the other in the store where you bought it.',
    es: 'Tienes más de una suscripción y se cobran todas. Solo necesitas una: cancela la otra en la tienda donde la compraste.',
    de: 'Du hast mehr als ein Abo, und jedes wird abgerechnet. Eins genügt: Kündige das andere in dem Store, in dem du es gekauft hast.',
    fr: 'Vous avez plusieurs abonnements, tous facturés. Un seul suffit : résiliez l’autre dans la boutique où vous l’avez acheté.',
  },
  manage: {
    en: 'Manage subscription',
    es: 'Gestionar suscripción',
    de: 'Abo verwalten',
    fr: 'Gérer l’abonnement',
  },
  fixPayment: {
    en: 'Update payment method',
    es: 'Actualizar método de pago',
    de: 'Zahlungsart aktualisieren',
    fr: 'Modifier le moyen de paiement',
  },
  nothingToManage: {
    en: 'A test subscription has no store page. It ends by itself.',
    es: 'Una suscripción de prueba no tiene página en la tienda. Termina sola.',
    de: 'Ein Test-Abo hat keine Store-Seite. Es endet von selbst.',
    fr: 'Un abonnement test n’a pas de page dans la boutique. Il s’arrête tout seul.',
  },
  'billedBy.apple': {
    en: 'Billed by the App Store, where you can cancel at any time.',
    es: 'La cobra el App Store, donde puedes cancelarla cuando quieras.',
    de: 'Abgerechnet über den App Store, wo du jederzeit kündigen kannst.',
    fr: 'Facturé par l’App Store, où vous pouvez résilier à tout moment.',
  },
  'billedBy.google': {
    en: 'Billed by Google Play, where you can cancel at any time.',
    es: 'La cobra Google Play, donde puedes cancelarla cuando quieras.',
    de: 'Abgerechnet über Google Play, wo du jederzeit kündigen kannst.',
    fr: 'Facturé par Google Play, où vous pouvez résilier à tout moment.',
  },
  'billedBy.test': {
    en: 'This is a test subscription. Nothing is charged.',
    es: 'Es una suscripción de prueba. No se cobra nada.',
    de: 'Das ist ein Test-Abo. Es wird nichts abgebucht.',
    fr: 'Ceci est un abonnement test. Rien n’est débité.',
  },
});
