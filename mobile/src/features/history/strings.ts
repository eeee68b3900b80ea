import { defineStrings } from '@/i18n';

export const useText = defineStrings('history', {
  empty: {
    en: 'No checks yet',
    es: 'Aún no hay revisiones',
    de: 'Noch keine Prüfungen',
    fr: 'Aucune analyse pour l’instant',
  },
  emptyHelp: {
    en: 'Each verdict is kept here with its evidence, also offline.',
    es: 'Cada veredicto se guarda aquí con sus pruebas, también sin conexión.',
    de: 'Jedes Ergebnis bleibt hier mit seinen Belegen, auch offline.',
    fr: 'Chaque verdict est conservé ici avec ses preuves, même hors ligne.',
  },
  checkListing: {
    en: 'Check a listing',
    es: 'Revisar un anuncio',
    de: 'Angebot prüfen',
    fr: 'Analyser une annonce',
  },
  notLoaded: {
    en: "History isn't loaded yet",
    es: 'El historial aún no se ha cargado',
    de: 'Verlauf noch nicht geladen',
    fr: 'Historique pas encore chargé',
  },
  swipeHelp: {
    en: 'Swipe a check to the left to delete it.',
    es: 'Desliza una revisión a la izquierda para eliminarla.',
    de: 'Wische eine Prüfung nach links, um sie zu löschen.',
    fr: 'Balayez une analyse vers la gauche pour la supprimer.',
  },
  older: {
    en: 'Show older checks',
    es: 'Ver revisiones anteriores',
    de: 'Ältere Prüfungen anzeigen',
    fr: 'Voir les analyses plus anciennes',
  },
});
