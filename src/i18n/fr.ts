// The French menus.

import type { Menus } from './en';
import { frenchForm } from './plural';

export const fr: Menus = {
  appName: 'Vocabulaire arabe',
  chooseLanguage: 'Choisissez votre langue',
  home: 'Accueil',
  back: 'Retour',
  cancel: 'Annuler',
  done: 'Terminé',
  next: 'Suivant',
  previous: 'Précédent',
  undo: 'Annuler',
  loading: 'Chargement',

  words: (count) => `${count} ${frenchForm(count, 'mot', 'mots')}`,
  lessons: (count) => `${count} ${frenchForm(count, 'leçon', 'leçons')}`,
  lesson: (number) => `Leçon ${number}`,
  placeOf: (place, size) => `${place} sur ${size}`,
  knownOf: (known, total) => `${known} ${frenchForm(known, 'mot acquis', 'mots acquis')} sur ${total}`,
  shortKnownOf: (known, total) => `${known} acquis sur ${total}`,
  partOf: (part, count) => `Partie ${part} sur ${count}`,
  reviewLesson: 'Révision\u00a0: aucun nouveau mot',
  reviewHint: 'Cette leçon reprend des mots déjà vus. Son quiz porte sur les leçons précédentes du livre.',

  today: {
    start: 'Commencer la première leçon',
    continue: 'Continuer',
    review: (count) => `Réviser ${count} ${frenchForm(count, 'mot', 'mots')}`,
    courseKnown: 'Vous connaissez tous les mots du cours.',
    flagMore: (count, isFirst) =>
      `Marquez ${isFirst ? '' : 'encore '}${count} ${frenchForm(count, 'mot', 'mots')} pour lancer un quiz.`,
  },

  word: {
    known: 'Acquis',
    favorite: 'Favori',
    marked: 'Marqué',
    listen: 'Écouter',
    slowly: 'Lentement',
    forms: 'Formes',
    formNames: { plural: 'Pluriel', present: 'Présent' },
    shortFormNames: { plural: 'plur.', present: 'prés.' },
    formOf: { plural: 'pluriel de', present: 'présent de' },
    run: (run, full) => `Bonnes réponses de suite\u00a0: ${run} sur ${full}`,
    taughtIn: 'Enseigné dans',
    pos: { noun: 'Nom', verb: 'Verbe', particle: 'Mot-outil', adjective: 'Adjectif', phrase: 'Expression' },
  },

  list: {
    playAll: 'Tout écouter',
    stop: 'Arrêter',
    hideTranslations: 'Cacher le français',
    showTranslations: 'Voir le français',
    tapToReveal: 'Touchez pour voir',
    sortBy: { lesson: 'Trier par leçon', date: 'Trier par date d’ajout' },
    orders: { lesson: 'par leçon', date: 'par date d’ajout' },
    remove: 'Retirer des mots difficiles',
    empty: {
      favorites: 'Aucun mot pour l’instant — touchez l’étoile d’un mot.',
      marked: 'Aucun mot pour l’instant — touchez le drapeau d’un mot.',
      difficult: 'Aucun mot pour l’instant — un mot apparaît ici après deux erreurs.',
    },
  },

  player: {
    close: 'Fermer le lecteur',
    previous: 'Mot précédent',
    next: 'Mot suivant',
    slow: 'Lent',
    loop: 'Boucle',
    forms: 'Formes',
  },

  search: {
    title: 'Recherche',
    field: 'Arabe ou français',
    clear: 'Effacer la recherche',
    hint: 'Saisissez un mot en arabe, avec ou sans voyelles, en translittération ou en français.',
    noMatch: 'Aucun mot du cours ne correspond. Essayez avec moins de lettres.',
  },

  sources: { lessons: 'Leçons', marked: 'Mots marqués', favorites: 'Favoris', difficult: 'Mots difficiles' },
  directions: { ar2tr: 'Arabe → français', tr2ar: 'Français → arabe', audio2tr: 'Audio → français' },

  builder: {
    title: 'Créer un quiz',
    source: 'Mots',
    choose: 'Choisir',
    direction: 'Sens de traduction',
    count: 'Questions',
    fewer: 'Moins de questions',
    more: 'Plus de questions',
    all: (count) => `Toutes (${count})`,
    start: 'Commencer',
  },

  quiz: {
    title: 'Quiz',
    thisLesson: 'Quiz de la leçon',
    thisPart: 'Quiz de la partie',
    upToLesson: (number) => `Quiz des leçons 1 à ${number}`,
    options: 'Sens de traduction et nombre de questions',
    marked: 'Quiz des mots marqués',
    tooFewWords: 'Il faut au moins 4 mots',
    retry: 'Second essai',
    dontKnow: 'Je ne sais pas',
    correct: 'Correct',
    correctAnswer: 'Bonne réponse',
    wrong: 'Faux',
    exit: 'Quitter le quiz',
    exitTitle: 'Quitter le quiz\u00a0?',
    pause: 'Pause',
    pauseTitle: 'Quiz en pause',
    resume: 'Reprendre',
    exitDiscards:
      'Si vous quittez le quiz, vos réponses seront effacées. Les étoiles et les drapeaux seront conservés.',
    exitKeeps:
      'Vous avez répondu à toutes les questions. Si vous quittez le quiz, vous verrez votre résultat.',
  },

  result: {
    title: 'Résultat',
    score: 'Score',
    missed: 'Erreurs',
    noneMissed: 'Aucune erreur. Bravo\u00a0!',
    repeatMissed: 'Retravailler les erreurs',
    tagAll: { favorite: 'Tout mettre en favoris', marked: 'Tout marquer' },
    allTagged: { favorite: 'Tout est en favoris', marked: 'Tout est marqué' },
    nowKnown: 'Nouveaux mots acquis',
    answeredRight: 'Bonnes réponses',
    left: (count) => `Encore ${count} ${frenchForm(count, 'mot', 'mots')} à apprendre.`,
    noneLeft: 'Plus aucun mot à apprendre ici.',
    partKnown: 'Vous connaissez tous les mots de cette partie.',
    nextRound: 'Série suivante',
    nextPart: 'Partie suivante',
    nextLesson: 'Leçon suivante',
  },

  unmarking: {
    ready: 'Deux bonnes réponses de suite\u00a0: la marque peut être retirée',
    unmark: (count) => `Retirer ${count} ${frenchForm(count, 'marque', 'marques')}`,
    done: (count) => `${count} ${frenchForm(count, 'marque retirée', 'marques retirées')}.`,
  },

  cards: {
    title: 'Cartes',
    flip: 'Retourner la carte',
    again: 'À revoir',
    knewIt: 'Je savais',
    left: (count) => `${count} ${frenchForm(count, 'carte restante', 'cartes restantes')}`,
    hint: 'Balayez à droite si vous saviez le mot, à gauche pour le revoir.',
  },

  conjugation: {
    title: 'Conjugaison',
    verb: 'Verbe',
    tense: 'Temps',
    root: 'Lettres de la racine',
    tenses: { past: 'Passé', present: 'Présent' },
    persons: {
      '3ms': 'il',
      '3md': 'eux deux',
      '3mp': 'ils',
      '3fs': 'elle',
      '3fd': 'elles deux',
      '3fp': 'elles',
      '2ms': 'tu (m.)',
      '2md': 'vous deux (m.)',
      '2mp': 'vous (m.)',
      '2fs': 'tu (f.)',
      '2fd': 'vous deux (f.)',
      '2fp': 'vous (f.)',
      '1s': 'je',
      '1p': 'nous',
    },
  },

  settings: {
    title: 'Réglages',
    language: 'Langue',
    theme: 'Thème',
    themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
    autoplay: 'Lecture audio automatique',
    data: 'Vos données',
    resetProgress: 'Réinitialiser la progression',
    resetProgressWarning:
      'Les mots acquis, les mots difficiles et l’historique des quiz seront effacés. Les favoris et les marques seront conservés.',
    clearTags: 'Effacer les favoris et les marques',
    clearTagsWarning:
      'Toutes les étoiles et tous les drapeaux seront retirés. Votre progression sera conservée.',
    about: 'À propos',
  },

  about: {
    independence:
      'Cette application enseigne le vocabulaire des Tomes de Médine. Elle est indépendante et n’a aucun lien avec leur auteur ni leurs éditeurs.',
    content:
      'Les entrées et les traductions sont rédigées par un modèle d’IA et n’ont pas été vérifiées par un enseignant. La voix est synthétique.',
    privacy:
      'L’application fonctionne hors ligne et ne collecte aucune donnée. Votre progression est enregistrée sur cet appareil et disparaît si vous désinstallez l’application.',
    voice: 'Voix',
    recordings: 'Entraînée sur',
    font: 'Police arabe',
    wordLists: 'Mots par leçon, d’après les listes de',
    dictionaries: 'Dictionnaires de référence',
  },

  notices: {
    audioUnavailable: 'Audio indisponible',
    saveFailed:
      'Enregistrement impossible. Libérez de l’espace\u00a0; un nouvel essai aura lieu à la prochaine modification.',
    newerSave:
      'Votre progression vient d’une version plus récente. Mettez l’application à jour\u00a0; d’ici là, rien n’est enregistré.',
    unreadSave:
      'Votre progression n’a pas pu être lue, et rien n’est enregistré. Elle n’est pas perdue\u00a0: relancez l’application.',
    restoredSave:
      'Votre sauvegarde était endommagée\u00a0: une copie antérieure a été ouverte. Il manque peut-être vos dernières modifications.',
    damagedSave:
      'Votre sauvegarde était endommagée et n’a pas pu être ouverte. L’application repart de zéro.',
    removedFromDifficult: 'Retiré des mots difficiles',
    progressReset: 'Progression réinitialisée',
    tagsCleared: 'Favoris et marques effacés',
  },

  crash: {
    title: 'Un problème est survenu',
    body: 'Votre progression est intacte.',
    home: 'Retour à l’accueil',
  },
};
