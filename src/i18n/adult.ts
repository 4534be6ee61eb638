import mistakes from './mistakes';

export default {
  done: 'Fertig',
  cancel: 'Abbrechen',
  close: 'Schließen',
  loading: 'Wird geladen',
  newerFormat:
    'Diese Daten stammen aus einer neueren Version von Wortbiber. Bitte aktualisieren Sie die App.',
  gate: {
    reason: 'Bereich für Erwachsene öffnen',
    useDeviceLock: 'Bitte bestätigen Sie mit der Sperre Ihres Geräts.',
    solve: 'Bitte lösen Sie diese Aufgabe.',
    answer: 'Ergebnis',
    notANumber: 'Bitte geben Sie das Ergebnis als Zahl ein.',
    wrong_one: 'Das war falsch. Noch ein Versuch.',
    wrong_other: 'Das war falsch. Noch {{count}} Versuche.',
    locked: 'Kurz gesperrt',
    wait_one:
      'Das Ergebnis war dreimal falsch. Bitte warten Sie noch 1 Sekunde.',
    wait_other:
      'Das Ergebnis war dreimal falsch. Bitte warten Sie noch {{count}} Sekunden.',
  },
  profiles: {
    none: 'Noch kein Kind eingetragen',
    noneHint:
      'Jedes Kind bekommt ein eigenes Profil. Alle Daten bleiben auf diesem Gerät.',
    count: '{{number}} von {{max}} Profilen',
    add: 'Hinzufügen',
    edit: '{{name}} bearbeiten',
    delete: '{{name}} löschen',
    deleteQuestion: '{{name}} löschen?',
    deleteWarning:
      'Mit dem Profil werden alle Antworten, Sterne, Pokale und Video-Häkchen von {{name}} gelöscht. Das lässt sich nicht rückgängig machen.',
    confirmDelete: 'Löschen',
  },
  form: {
    newTitle: 'Neues Profil',
    editTitle: 'Profil bearbeiten',
    name: 'Name',
    avatar: 'Tier',
    save: 'Speichern',
    discardQuestion: 'Eingaben verwerfen?',
    discardWarning: 'Ihre Eingaben sind noch nicht gespeichert.',
    discard: 'Verwerfen',
  },
  refusal: {
    nameEmpty: 'Bitte geben Sie einen Namen ein.',
    nameTooLong: 'Der Name darf höchstens {{maxLength}} Zeichen haben.',
    nameTaken: 'Diesen Namen gibt es schon. Bitte wählen Sie einen anderen.',
    tooManyProfiles:
      'Mehr als {{max}} Profile sind nicht möglich. Löschen Sie eines, um Platz zu schaffen.',
  },
  evaluation: {
    child: 'Kind',
    noChildHint: 'Tragen Sie zuerst unter „Profile“ ein Kind ein.',
    noPractice: 'Noch nicht geübt',
    noPracticeHint:
      'Sobald {{name}} eine Aufgabe bearbeitet hat, sehen Sie hier, was gelingt und wo Sie helfen können.',
    chart: 'Beim ersten Versuch richtig',
    percent: '{{percent}}\u00a0%',
    topics: 'Themen',
    attempts: 'Aufgaben',
    accuracy: 'Richtig',
    helpUses: 'Hilfen',
    lastPractised: 'Zuletzt',
    stars: 'Sterne',
    today: 'heute',
    yesterday: 'gestern',
    support: 'Förderung empfohlen',
    legend:
      'Als richtig zählt, was beim ersten Versuch und ohne Hilfe gelingt. Förderung wird ab {{attempts}} Aufgaben empfohlen, wenn weniger als {{percent}}\u00a0% richtig sind.',
    often: 'Oft: {{mistake}} („{{example}}“)',
    untouched: 'Noch offen',
    mistakesTitle: 'Häufige Fehler bei den Wortbausteinen',
    times: '{{number}}-mal',
    example: '„{{given}}“ statt „{{expected}}“',
    howToHelp: 'So können Sie helfen',
  },
  mistakes,
  settings: {
    soundOn: 'Ton',
    soundOnHint: 'Ohne Ton hört Ihr Kind nur, was es zum Anhören antippt.',
    voiceOn: 'Gesprochene Anweisungen',
    voiceOnHint:
      'Bei eingeschaltetem Ton werden Aufgaben und Tipps vorgelesen.',
    resetTitle: 'Fortschritt zurücksetzen',
    reset: 'Fortschritt von {{name}} zurücksetzen',
    resetQuestion: 'Fortschritt von {{name}} zurücksetzen?',
    resetWarning:
      'Alle Antworten, Sterne, Pokale und Video-Häkchen von {{name}} werden gelöscht. Name und Tier bleiben. Das lässt sich nicht rückgängig machen.',
    confirmReset: 'Zurücksetzen',
    resetDone: 'Der Fortschritt von {{name}} ist zurückgesetzt.',
  },
  credits: {
    title: 'Quellen und Lizenzen',
    font: 'Schrift: Andika, © 2004–2022 SIL International, SIL Open Font License 1.1.',
    pictures: 'Bilder: Fluent Emoji, © Microsoft Corporation, MIT-Lizenz.',
    icons:
      'Symbole: Material Design Icons von Pictogrammers, Apache-Lizenz 2.0.',
    voice:
      'Die Stimme ist künstlich erzeugt: SVOX Pico, © 2008–2009 SVOX AG, Apache-Lizenz 2.0.',
    licence: 'Lizenztext',
  },
};
