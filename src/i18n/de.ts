// The German menus.

import type { Menus } from './en';
import { counted } from './plural';

export const de: Menus = {
  appName: 'Arabisch-Vokabeln',
  chooseLanguage: 'Wähle deine Sprache',
  home: 'Start',
  back: 'Zurück',
  cancel: 'Abbrechen',
  done: 'Fertig',
  next: 'Weiter',
  previous: 'Vorheriges Wort',
  undo: 'Rückgängig',
  loading: 'Wird geladen',

  words: (count) => counted(count, 'Wort', 'Wörter'),
  lessons: (count) => counted(count, 'Lektion', 'Lektionen'),
  lesson: (number) => `Lektion ${number}`,
  placeOf: (place, size) => `${place} von ${size}`,
  knownOf: (known, total) => `${known} von ${counted(total, 'Wort', 'Wörtern')} gelernt`,
  shortKnownOf: (known, total) => `${known} von ${total} gelernt`,
  partOf: (part, count) => `Teil ${part} von ${count}`,
  reviewLesson: 'Wiederholung: keine neuen Wörter',
  reviewHint: 'In dieser Lektion wird wiederholt. Das Quiz umfasst die bisherigen Wörter des Buchs.',

  today: {
    start: 'Erste Lektion beginnen',
    continue: 'Weiterlernen',
    review: (count) => `${counted(count, 'Wort', 'Wörter')} wiederholen`,
    courseKnown: 'Du kannst alle Wörter des Kurses.',
    flagMore: (count, isFirst) =>
      `Markiere ${isFirst ? '' : 'noch '}${counted(count, 'Wort', 'Wörter')} für ein Quiz.`,
  },

  word: {
    known: 'Gelernt',
    favorite: 'Favorit',
    marked: 'Markiert',
    listen: 'Anhören',
    slowly: 'Langsam',
    forms: 'Formen',
    formNames: { plural: 'Plural', present: 'Gegenwart (Präsens)' },
    shortFormNames: { plural: 'Pl.', present: 'Präs.' },
    formOf: { plural: 'Plural von', present: 'Präsens von' },
    run: (run, full) => `${run} von ${full} in Folge richtig`,
    taughtIn: 'Eingeführt in',
    pos: {
      noun: 'Substantiv',
      verb: 'Verb',
      particle: 'Funktionswort',
      adjective: 'Adjektiv',
      phrase: 'Wendung',
    },
  },

  list: {
    playAll: 'Alle abspielen',
    stop: 'Stopp',
    hideTranslations: 'Deutsch abdecken',
    showTranslations: 'Deutsch zeigen',
    tapToReveal: 'Zum Aufdecken tippen',
    sortBy: { lesson: 'Nach Lektion sortieren', date: 'Nach Datum sortieren' },
    orders: { lesson: 'nach Lektion', date: 'neueste zuerst' },
    remove: 'Aus den schwierigen Wörtern entfernen',
    empty: {
      favorites: 'Noch keine Wörter – tippe bei einem Wort auf den Stern.',
      marked: 'Noch keine Wörter – tippe bei einem Wort auf das Fähnchen.',
      difficult: 'Noch keine Wörter – was du zweimal falsch beantwortest, erscheint hier.',
    },
  },

  player: {
    close: 'Wiedergabe beenden',
    previous: 'Vorheriges Wort',
    next: 'Nächstes Wort',
    slow: 'Langsam',
    loop: 'Endlos',
    forms: 'Formen',
  },

  search: {
    title: 'Suche',
    field: 'Arabisch oder Deutsch',
    clear: 'Eingabe löschen',
    hint: 'Gib ein Wort ein: auf Arabisch, mit oder ohne Vokalzeichen, in Umschrift oder auf Deutsch.',
    noMatch: 'Kein passendes Wort im Kurs gefunden. Versuch es mit weniger Buchstaben.',
  },

  sources: {
    lessons: 'Lektionen',
    marked: 'Markierte Wörter',
    favorites: 'Favoriten',
    difficult: 'Schwierige Wörter',
  },
  directions: { ar2tr: 'Arabisch → Deutsch', tr2ar: 'Deutsch → Arabisch', audio2tr: 'Hören → Deutsch' },

  builder: {
    title: 'Quiz erstellen',
    source: 'Wörter',
    choose: 'Auswählen',
    direction: 'Richtung',
    count: 'Fragen',
    fewer: 'Weniger Fragen',
    more: 'Mehr Fragen',
    all: (count) => `Alle ${count}`,
    start: 'Starten',
  },

  quiz: {
    title: 'Quiz',
    thisLesson: 'Lektion abfragen',
    thisPart: 'Teil abfragen',
    upToLesson: (number) => `Lektionen 1–${number} abfragen`,
    options: 'Richtung und Anzahl der Fragen',
    marked: 'Markierte Wörter abfragen',
    tooFewWords: 'Mindestens 4 Wörter nötig',
    retry: 'Zweiter Versuch',
    dontKnow: 'Weiß nicht',
    correct: 'Richtig',
    correctAnswer: 'Richtige Antwort',
    wrong: 'Falsch',
    exit: 'Quiz beenden',
    exitTitle: 'Quiz beenden?',
    pause: 'Pause',
    pauseTitle: 'Quiz pausiert',
    resume: 'Fortsetzen',
    exitDiscards:
      'Wenn du das Quiz beendest, werden deine Antworten verworfen. Sterne und Fähnchen bleiben erhalten.',
    exitKeeps: 'Alle Fragen sind beantwortet. Wenn du das Quiz beendest, siehst du dein Ergebnis.',
  },

  result: {
    title: 'Ergebnis',
    score: 'Punkte',
    missed: 'Fehler',
    noneMissed: 'Alles richtig. Gut gemacht!',
    repeatMissed: 'Fehler erneut abfragen',
    tagAll: { favorite: 'Alle in die Favoriten', marked: 'Alle markieren' },
    allTagged: { favorite: 'Alle in den Favoriten', marked: 'Alle markiert' },
    nowKnown: 'Neu gelernt',
    answeredRight: 'Richtig beantwortet',
    left: (count) => `Noch ${counted(count, 'Wort', 'Wörter')} zu lernen.`,
    noneLeft: 'Hier hast du alle Wörter gelernt.',
    partKnown: 'Du kannst alle Wörter dieses Teils.',
    nextRound: 'Nächste Runde',
    nextPart: 'Nächster Teil',
    nextLesson: 'Nächste Lektion',
  },

  unmarking: {
    ready: 'Zweimal in Folge richtig: Die Markierung kann weg',
    unmark: (count) => `${counted(count, 'Markierung', 'Markierungen')} entfernen`,
    done: (count) => `${counted(count, 'Markierung', 'Markierungen')} entfernt.`,
  },

  cards: {
    title: 'Karteikarten',
    flip: 'Umdrehen',
    again: 'Nochmal',
    knewIt: 'Gewusst',
    left: (count) => `Noch ${counted(count, 'Karte', 'Karten')}`,
    hint: 'Wische nach rechts für „Gewusst“, nach links für „Nochmal“.',
  },

  conjugation: {
    title: 'Konjugation',
    verb: 'Verb',
    tense: 'Zeitform',
    root: 'Wurzelbuchstaben',
    tenses: { past: 'Vergangenheit', present: 'Gegenwart' },
    persons: {
      '3ms': 'er',
      '3md': 'sie beide (m.)',
      '3mp': 'sie (m. Pl.)',
      '3fs': 'sie (f. Sg.)',
      '3fd': 'sie beide (f.)',
      '3fp': 'sie (f. Pl.)',
      '2ms': 'du (m.)',
      '2md': 'ihr beide (m.)',
      '2mp': 'ihr (m.)',
      '2fs': 'du (f.)',
      '2fd': 'ihr beide (f.)',
      '2fp': 'ihr (f.)',
      '1s': 'ich',
      '1p': 'wir',
    },
  },

  settings: {
    title: 'Einstellungen',
    language: 'Sprache',
    theme: 'Darstellung',
    themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
    autoplay: 'Ton automatisch abspielen',
    data: 'Deine Daten',
    resetProgress: 'Fortschritt zurücksetzen',
    resetProgressWarning:
      'Dein Lernstand, die Liste der schwierigen Wörter und der Quizverlauf werden gelöscht. Favoriten und Markierungen bleiben erhalten.',
    clearTags: 'Favoriten und Markierungen löschen',
    clearTagsWarning: 'Alle Sterne und Fähnchen werden entfernt. Dein Fortschritt bleibt erhalten.',
    about: 'Über die App',
  },

  about: {
    independence:
      'Diese App vermittelt den Wortschatz des Medina-Arabischkurses. Sie ist unabhängig und steht in keiner Verbindung zu dessen Autor oder Verlagen.',
    content:
      'Einträge und Übersetzungen stammen von einem KI-Modell und wurden von keiner Lehrkraft geprüft. Die Stimme ist synthetisch.',
    privacy:
      'Die App funktioniert offline und sammelt keine Daten. Dein Fortschritt liegt auf diesem Gerät und wird beim Deinstallieren gelöscht.',
    voice: 'Stimme',
    recordings: 'Trainiert mit',
    font: 'Arabische Schriftart',
    wordLists: 'Wörter je Lektion, nach Listen von',
    dictionaries: 'Abgeglichen mit',
  },

  notices: {
    audioUnavailable: 'Audio nicht verfügbar',
    saveFailed:
      'Speichern fehlgeschlagen. Gib Speicherplatz frei; bei der nächsten Änderung folgt ein neuer Versuch.',
    newerSave:
      'Dein Fortschritt stammt aus einer neueren Version. Aktualisiere die App; bis dahin wird nichts gespeichert.',
    unreadSave:
      'Dein Fortschritt ließ sich nicht lesen, deshalb wird nichts gespeichert. Er ist nicht verloren: Starte die App neu.',
    restoredSave:
      'Dein gespeicherter Fortschritt war beschädigt, deshalb wurde eine ältere Kopie geöffnet. Die letzten Änderungen fehlen möglicherweise.',
    damagedSave:
      'Dein gespeicherter Fortschritt war beschädigt und ließ sich nicht öffnen. Die App beginnt von vorn.',
    removedFromDifficult: 'Aus den schwierigen Wörtern entfernt',
    progressReset: 'Fortschritt zurückgesetzt',
    tagsCleared: 'Favoriten und Markierungen gelöscht',
  },

  crash: {
    title: 'Etwas ist schiefgelaufen',
    body: 'Dein Fortschritt bleibt erhalten.',
    home: 'Zur Startseite',
  },
};
