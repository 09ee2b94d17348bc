// The English menus. Their shape is the type of every other table.

import { counted } from './plural';

export const en = {
  appName: 'Arabic Vocabulary',
  chooseLanguage: 'Choose your language',
  home: 'Home',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  next: 'Next',
  previous: 'Previous',
  undo: 'Undo',
  loading: 'Loading',

  words: (count: number): string => counted(count, 'word', 'words'),
  lessons: (count: number): string => counted(count, 'lesson', 'lessons'),
  lesson: (number: number): string => `Lesson ${number}`,
  placeOf: (place: number, size: number): string => `${place} of ${size}`,
  knownOf: (known: number, total: number): string => `${known} of ${counted(total, 'word', 'words')} known`,
  shortKnownOf: (known: number, total: number): string => `${known} of ${total} known`,
  partOf: (part: number, count: number): string => `Part ${part} of ${count}`,
  reviewLesson: 'Review: no new words',
  reviewHint: 'This lesson reviews earlier words. Its quiz covers the book so far.',

  today: {
    start: 'Start the first lesson',
    continue: 'Continue',
    review: (count: number): string => `Review ${counted(count, 'word', 'words')}`,
    courseKnown: 'You know every word of the course.',
    flagMore: (count: number, isFirst: boolean): string =>
      isFirst ? `Flag ${count} words to quiz them.` : `Flag ${count} more to quiz them.`,
  },

  word: {
    known: 'Known',
    favorite: 'Favorite',
    marked: 'Marked',
    listen: 'Listen',
    slowly: 'Slowly',
    forms: 'Forms',
    formNames: { plural: 'Plural', present: 'Present tense' },
    shortFormNames: { plural: 'pl.', present: 'pres.' },
    formOf: { plural: 'plural of', present: 'present of' },
    run: (run: number, full: number): string => `${run} of ${full} right in a row`,
    taughtIn: 'Taught in',
    pos: { noun: 'Noun', verb: 'Verb', particle: 'Function word', adjective: 'Adjective', phrase: 'Phrase' },
  },

  list: {
    playAll: 'Play all',
    stop: 'Stop',
    hideTranslations: 'Hide translations',
    showTranslations: 'Show translations',
    tapToReveal: 'Tap to reveal',
    sortBy: { lesson: 'Sort by lesson', date: 'Sort by date added' },
    orders: { lesson: 'by lesson', date: 'by date added' },
    remove: 'Remove from difficult words',
    empty: {
      favorites: 'No words yet — tap the star on any word.',
      marked: 'No words yet — tap the flag on any word.',
      difficult: 'No words yet — words you miss twice appear here.',
    },
  },

  player: {
    close: 'Close player',
    previous: 'Previous word',
    next: 'Next word',
    slow: 'Slow',
    loop: 'Loop',
    forms: 'Forms',
  },

  search: {
    title: 'Search',
    field: 'Arabic or English',
    clear: 'Clear search',
    hint: 'Type a word in Arabic, with or without vowels, in transliteration or in English.',
    noMatch: 'No word of the course matches. Try fewer letters.',
  },

  sources: {
    lessons: 'Lessons',
    marked: 'Marked words',
    favorites: 'Favorites',
    difficult: 'Difficult words',
  },
  directions: { ar2tr: 'Arabic → English', tr2ar: 'English → Arabic', audio2tr: 'Audio → English' },

  builder: {
    title: 'Quiz builder',
    source: 'Words',
    choose: 'Choose',
    direction: 'Direction',
    count: 'Questions',
    fewer: 'Fewer questions',
    more: 'More questions',
    all: (count: number): string => `All ${count}`,
    start: 'Start',
  },

  quiz: {
    title: 'Quiz',
    thisLesson: 'Quiz this lesson',
    thisPart: 'Quiz this part',
    upToLesson: (number: number): string => `Quiz lessons 1–${number}`,
    options: 'Direction and number of questions',
    marked: 'Quiz marked words',
    tooFewWords: 'Need at least 4 words',
    retry: 'Retry',
    dontKnow: 'I don’t know',
    correct: 'Correct',
    correctAnswer: 'Correct answer',
    wrong: 'Wrong',
    exit: 'Exit quiz',
    exitTitle: 'Exit the quiz?',
    pause: 'Pause',
    pauseTitle: 'Quiz paused',
    resume: 'Resume',
    exitDiscards: 'If you exit, the answers of this quiz are discarded. Stars and flags stay.',
    exitKeeps: 'All questions are answered. If you exit, you go to your result.',
  },

  result: {
    title: 'Result',
    score: 'Score',
    missed: 'Missed',
    noneMissed: 'Nothing missed. Well done!',
    repeatMissed: 'Repeat missed',
    tagAll: { favorite: 'Star all missed', marked: 'Mark all missed' },
    allTagged: { favorite: 'All starred', marked: 'All marked' },
    nowKnown: 'Now known',
    answeredRight: 'Answered correctly',
    left: (count: number): string => `${counted(count, 'word', 'words')} left to learn.`,
    noneLeft: 'No words left to learn here.',
    partKnown: 'You know this whole part.',
    nextRound: 'Next round',
    nextPart: 'Next part',
    nextLesson: 'Next lesson',
  },

  unmarking: {
    ready: 'Right twice in a row: ready to unmark',
    unmark: (count: number): string => (count === 1 ? 'Unmark this word' : `Unmark these ${count}`),
    done: (count: number): string => `${counted(count, 'word', 'words')} unmarked.`,
  },

  cards: {
    title: 'Flashcards',
    flip: 'Flip',
    again: 'Again',
    knewIt: 'I knew it',
    left: (count: number): string => `${counted(count, 'card', 'cards')} left`,
    hint: 'Swipe right if you knew it, left to see it again.',
  },

  conjugation: {
    title: 'Conjugation',
    verb: 'Verb',
    tense: 'Tense',
    root: 'Root letters',
    tenses: { past: 'Past', present: 'Present' },
    persons: {
      '3ms': 'he',
      '3md': 'they two (m.)',
      '3mp': 'they (m.)',
      '3fs': 'she',
      '3fd': 'they two (f.)',
      '3fp': 'they (f.)',
      '2ms': 'you (m.)',
      '2md': 'you two (m.)',
      '2mp': 'you (m. pl.)',
      '2fs': 'you (f.)',
      '2fd': 'you two (f.)',
      '2fp': 'you (f. pl.)',
      '1s': 'I',
      '1p': 'we',
    },
  },

  settings: {
    title: 'Settings',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    autoplay: 'Play audio automatically',
    data: 'Your data',
    resetProgress: 'Reset progress',
    resetProgressWarning:
      'Known words, difficult words and quiz history are cleared. Favorites and marks stay.',
    clearTags: 'Clear favorites and marks',
    clearTagsWarning: 'All stars and flags are removed. Your progress stays.',
    about: 'About',
  },

  about: {
    independence:
      'This app teaches the vocabulary of the Madinah Arabic course. It is independent and has no tie to the course’s author or publishers.',
    content:
      'Entries and translations are written by an AI model and have not been checked by a teacher. The voice is synthetic.',
    privacy:
      'The app works offline and collects nothing. Your progress is stored on this device, and uninstalling the app removes it.',
    voice: 'Voice',
    recordings: 'Trained on',
    font: 'Arabic font',
    wordLists: 'Words by lesson, from lists by',
    dictionaries: 'Checked against',
  },

  notices: {
    audioUnavailable: 'Audio unavailable',
    saveFailed: 'Could not save. Free up some storage; the app tries again with your next change.',
    newerSave: 'Your progress was saved by a newer version. Update the app; until then nothing is saved.',
    unreadSave:
      'Your progress could not be read, so nothing is being saved. It is not lost: restart the app.',
    restoredSave:
      'Your saved progress was damaged, so an earlier copy was opened. Your latest changes may be missing.',
    damagedSave: 'Your saved progress was damaged and could not be opened. The app is starting fresh.',
    removedFromDifficult: 'Removed from difficult words',
    progressReset: 'Progress reset',
    tagsCleared: 'Favorites and marks cleared',
  },

  crash: { title: 'Something went wrong', body: 'Your progress is safe.', home: 'Back to Home' },
};

export type Menus = typeof en;
