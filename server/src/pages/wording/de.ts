import { APP_STORE, FIGURES, GOOGLE_PLAY, type LegalWording } from './wording.ts';

export const de: LegalWording = {
  terms: {
    title: 'Nutzungs&shy;bedingungen',
    body: `<h2>Eine Einschätzung, keine Garantie</h2>
<p>Trust Check gibt mithilfe von KI eine zweite Meinung zu dem, was ein Angebot zeigt, und kann sich irren. Der Dienst
überprüft und zertifiziert keine Verkäufer und verspricht kein Ergebnis. Ob du kaufst, entscheidest du.</p>
<h2>Faire Nutzung</h2>
<p>Sende nur Links und Bilder, die du weitergeben darfst, und versuche nicht, die Limits zu umgehen oder den Dienst zu
stören.</p>
<h2>Kostenlose Prüfungen und das Abo</h2>
<p>Du hast ${FIGURES.free} kostenlose Prüfung pro Woche, gezählt ab Montag 00:00 UTC. Eine Prüfung zählt nur, wenn sie
ein Ergebnis liefert. Das Abo umfasst bis zu ${FIGURES.checks} Prüfungen in jeweils ${FIGURES.days} Tagen.</p>
<p>Der Store zeigt Preis und Abrechnungszeitraum, bevor du bestätigst; ohne diesen Schritt wird nichts berechnet. Das Abo
verlängert sich automatisch, bis du es im Store kündigst, der auch für Erstattungen zuständig ist.</p>`,
  },
  privacy: {
    title: 'Datenschutz',
    body: `<h2>Was wir speichern</h2>
<ul>
<li>Eine zufällige Kennung und, wenn du dich anmeldest, deine E-Mail-Adresse.</li>
<li>Deine Prüfungen, bis du sie löschst: den Link, das Ergebnis und die Zitate aus dem Angebot.</li>
<li>Den gesamten Text, den wir in einem Angebot oder Screenshot gelesen haben, für etwa eine Stunde nach dem Ergebnis,
damit du der Prüfung einen Screenshot hinzufügen kannst.</li>
<li>In welchen Wochen du die kostenlose Prüfung genutzt hast.</li>
<li>Den Status deines Abos und seine Referenz im Store. Zahlungsdaten sehen wir nie.</li>
<li>Zum Schutz vor Missbrauch einen Hashwert deiner Netzwerkadresse, für etwa eine Stunde nach dem ersten Start oder
dem Anfordern einer E-Mail.</li>
</ul>
<h2>Was wir nicht speichern</h2>
<p>Screenshots und Fotos werden im Arbeitsspeicher gelesen und nie gespeichert. Es gibt weder Werbung noch Tracking.</p>
<h2>Wer sonst Daten erhält</h2>
<p>Unser Server ruft den Link ab, den du prüfst; der Shop sieht also unsere Adresse und nicht deine. Die KI läuft auf
unseren eigenen Servern. Unser E-Mail-Anbieter stellt die Anmelde-E-Mails zu. Die App-Stores erhalten eine zufällige
Abrechnungskennung.</p>`,
    deletion: 'Deine Daten löschen',
  },
  deletion: {
    title: 'Dein Konto löschen',
    inApp: 'Öffne in der App Trust Check die Einstellungen und wähle Konto löschen.',
    withoutApp:
      'Ohne die App gibst du hier die E-Mail-Adresse deines Kontos ein. Wir senden dir zur Bestätigung einen Anmeldecode.',
    byMail: (address) =>
      `Du kannst uns auch um die Löschung bitten: Schreib von der Adresse deines Kontos an ${address}.`,
    removes: `Wenn du dein Konto löschst, werden deine Prüfungen, dein Kontingent, deine E-Mail-Adresse und deine
Kennung sofort aus dem Dienst entfernt. Ein Jahr lang behalten wir einen Hashwert jedes Sitzungsschlüssels, ohne Bezug
zu dir, um deine anderen Geräte zu informieren. Hattest du ein Abo, behalten wir seine Referenz im Store, seinen Status
und die Zahl der letzten Prüfungen, ohne Bezug zu dir, damit es sich wiederherstellen lässt.`,
    traces: {
      embedded:
        'Spuren in den Dateien der Datenbank werden binnen Minuten entfernt, solche in Sicherungen mit deren Ablauf.',
      postgres:
        'In den Dateien der Datenbank und in Sicherungen können Spuren bleiben, bis diese überschrieben werden.',
    },
    billingGoesOn: `Das Löschen des Kontos oder der App beendet kein Abo. Kündige es im ${APP_STORE} oder bei ${GOOGLE_PLAY}.`,
  },
  form: {
    email: 'E-Mail-Adresse',
    send: 'Code senden',
    code: 'Code aus der E-Mail',
    confirm: 'Mein Konto endgültig löschen',
    done: 'Erledigt. Zu dieser Adresse gibt es kein Konto mehr.',
    badAddress: 'An diese Adresse lässt sich nichts senden. Prüfe sie auf Tippfehler.',
    wrongCode: 'Der Code ist falsch. Prüfe ihn und versuche es noch einmal.',
    spentCode: 'Dieser Code gilt nicht mehr. Fordere einen neuen an.',
    tooOften: 'Das waren zu viele Versuche. Versuche es später noch einmal.',
    failed: 'Das hat nicht geklappt. Versuche es gleich noch einmal.',
  },
  contact: {
    title: 'Kontakt',
    runBy: (name) => `Diesen Dienst betreibt ${name}.`,
    writeTo: (address) => `Schreib an ${address}.`,
  },
};
