import { defineStrings } from './defineStrings';

export const useCommonText = defineStrings('common', {
  back: { en: 'Back', es: 'Atrás', de: 'Zurück', fr: 'Retour' },
  close: { en: 'Close', es: 'Cerrar', de: 'Schließen', fr: 'Fermer' },
  cancel: { en: 'Cancel', es: 'Cancelar', de: 'Abbrechen', fr: 'Annuler' },
  retry: { en: 'Retry', es: 'Reintentar', de: 'Erneut versuchen', fr: 'Réessayer' },
  delete: { en: 'Delete', es: 'Eliminar', de: 'Löschen', fr: 'Supprimer' },
  loading: { en: 'Loading', es: 'Cargando', de: 'Wird geladen', fr: 'Chargement' },
  check: { en: 'Check', es: 'Revisar', de: 'Prüfen', fr: 'Analyser' },
  newCheck: { en: 'New check', es: 'Nueva revisión', de: 'Neue Prüfung', fr: 'Nouvelle analyse' },
  history: { en: 'History', es: 'Historial', de: 'Verlauf', fr: 'Historique' },
  settings: { en: 'Settings', es: 'Ajustes', de: 'Einstellungen', fr: 'Réglages' },
  screenshot: { en: 'Screenshot', es: 'Captura', de: 'Screenshot', fr: 'Capture d’écran' },
  signIn: { en: 'Sign in', es: 'Iniciar sesión', de: 'Anmelden', fr: 'Se connecter' },
  subscribed: { en: 'Subscribed', es: 'Suscripción activa', de: 'Abonniert', fr: 'Abonnement actif' },
  offline: {
    en: "You're offline",
    es: 'No tienes conexión',
    de: 'Du bist offline',
    fr: 'Vous êtes hors ligne',
  },
  terms: {
    en: 'Terms of use',
    es: 'Condiciones de uso',
    de: 'Nutzungsbedingungen',
    fr: 'Conditions d’utilisation',
  },
  privacy: {
    en: 'Privacy policy',
    es: 'Política de privacidad',
    de: 'Datenschutz',
    fr: 'Politique de confidentialité',
  },
  checkDeleted: {
    en: 'Check deleted',
    es: 'Revisión eliminada',
    de: 'Prüfung gelöscht',
    fr: 'Analyse supprimée',
  },
  notDeleted: {
    en: 'Not deleted. {{why}}',
    es: 'No se eliminó. {{why}}',
    de: 'Nicht gelöscht. {{why}}',
    fr: 'Suppression impossible. {{why}}',
  },
  noSuchPage: { en: 'Nothing here', es: 'Aquí no hay nada', de: 'Hier ist nichts', fr: 'Il n’y a rien ici' },
  crashed: {
    en: 'Something went wrong',
    es: 'Algo salió mal',
    de: 'Etwas ist schiefgelaufen',
    fr: 'Un problème est survenu',
  },
});
