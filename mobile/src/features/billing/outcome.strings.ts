import { defineStrings } from '@/i18n';
import type { Outcome } from './billing';

export const useOutcomeText = defineStrings<Exclude<Outcome, 'subscribed'>>('billing outcomes', {
  cancelled: {
    en: 'Purchase cancelled. Nothing was charged.',
    es: 'Compra cancelada. No se ha cobrado nada.',
    de: 'Kauf abgebrochen. Es wurde nichts abgebucht.',
    fr: 'Achat annulé. Rien n’a été débité.',
  },
  refused: {
    en: "The payment didn't go through, so nothing has changed. Check your payment method and try again.",
    es: 'El pago no se completó, así que nada ha cambiado. Revisa tu método de pago y vuelve a intentarlo.',
    de: 'Die Zahlung hat nicht geklappt, es bleibt alles wie bisher. Prüf deine Zahlungsart und versuch es erneut.',
    fr: 'Le paiement n’a pas abouti, rien n’a changé. Vérifiez votre moyen de paiement et réessayez.',
  },
  pending: {
    en: 'Your purchase is waiting for approval or payment. Nothing changes until the store confirms it.',
    es: 'Tu compra espera la aprobación o el pago. Nada cambia hasta que la tienda la confirme.',
    de: 'Dein Kauf wartet auf Freigabe oder Zahlung. Bis der Store ihn bestätigt, ändert sich nichts.',
    fr: 'Votre achat attend une approbation ou un paiement. Rien ne change avant la confirmation de la boutique.',
  },
  unconfirmed: {
    en: "Your purchase went through, but we couldn't confirm it yet. We'll keep trying; you don't need to pay again.",
    es: 'Tu compra se realizó, pero aún no hemos podido confirmarla. Seguiremos intentándolo; no tienes que pagar otra vez.',
    de: 'Dein Kauf ist erfolgt, wir konnten ihn aber noch nicht bestätigen. Wir versuchen es weiter; du musst nicht noch einmal zahlen.',
    fr: 'Votre achat a abouti, mais nous n’avons pas encore pu le confirmer. Nous réessayons ; inutile de payer à nouveau.',
  },
  owned: {
    en: 'Your store account already has this subscription. Tap Restore to use it here.',
    es: 'Tu cuenta de la tienda ya tiene esta suscripción. Toca Restaurar para usarla aquí.',
    de: 'Dein Store-Konto hat dieses Abo schon. Tippe auf Wiederherstellen, um es hier zu nutzen.',
    fr: 'Votre compte de la boutique a déjà cet abonnement. Touchez Restaurer pour l’utiliser ici.',
  },
  not_sold_here: {
    en: "Subscriptions aren't sold in this version of the app, and nothing was charged. If you have one on another device, sign in under Settings.",
    es: 'En esta versión de la app no se venden suscripciones y no se ha cobrado nada. Si tienes una en otro dispositivo, inicia sesión en Ajustes.',
    de: 'In dieser Version der App gibt es kein Abo zu kaufen, es wurde nichts abgebucht. Hast du eins auf einem anderen Gerät, melde dich in den Einstellungen an.',
    fr: 'Cette version de l’app ne vend pas d’abonnement et rien n’a été débité. Si vous en avez un sur un autre appareil, connectez-vous dans Réglages.',
  },
  restore_cancelled: {
    en: 'Restore cancelled. Nothing has changed.',
    es: 'Restauración cancelada. Nada ha cambiado.',
    de: 'Wiederherstellen abgebrochen. Es hat sich nichts geändert.',
    fr: 'Restauration annulée. Rien n’a changé.',
  },
  nothing_to_restore: {
    en: 'No running subscription was found. If you subscribed on another device, sign in under Settings.',
    es: 'No se encontró ninguna suscripción vigente. Si te suscribiste en otro dispositivo, inicia sesión en Ajustes.',
    de: 'Kein laufendes Abo gefunden. Hast du auf einem anderen Gerät abonniert, melde dich in den Einstellungen an.',
    fr: 'Aucun abonnement en cours n’a été trouvé. Si vous en avez un sur un autre appareil, connectez-vous dans Réglages.',
  },
  store_unreachable: {
    en: "We can't reach the store. Check that you're signed in to it and try again.",
    es: 'No podemos conectar con la tienda. Comprueba que has iniciado sesión en ella y vuelve a intentarlo.',
    de: 'Der Store ist nicht erreichbar. Prüf, ob du dort angemeldet bist, und versuch es erneut.',
    fr: 'La boutique est injoignable. Vérifiez que vous y avez ouvert une session et réessayez.',
  },
});
