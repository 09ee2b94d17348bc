// The Indonesian menus.

import type { Menus } from './en';

export const id: Menus = {
  appName: 'Kosakata Bahasa Arab',
  chooseLanguage: 'Pilih bahasa Anda',
  home: 'Beranda',
  back: 'Kembali',
  cancel: 'Batal',
  done: 'Selesai',
  next: 'Berikutnya',
  previous: 'Sebelumnya',
  undo: 'Urungkan',
  loading: 'Memuat',

  words: (count) => `${count} kata`,
  lessons: (count) => `${count} pelajaran`,
  lesson: (number) => `Pelajaran ${number}`,
  placeOf: (place, size) => `${place} dari ${size}`,
  knownOf: (known, total) => `${known} dari ${total} kata dikuasai`,
  shortKnownOf: (known, total) => `${known} dari ${total} dikuasai`,
  partOf: (part, count) => `Bagian ${part} dari ${count}`,
  reviewLesson: 'Pengulangan: tidak ada kata baru',
  reviewHint: 'Pelajaran ini mengulang kata-kata sebelumnya. Kuisnya mencakup isi buku sampai di sini.',

  today: {
    start: 'Mulai pelajaran pertama',
    continue: 'Lanjutkan',
    review: (count) => `Ulangi ${count} kata`,
    courseKnown: 'Anda sudah menguasai semua kata.',
    flagMore: (count, isFirst) => `Tandai ${count} kata ${isFirst ? '' : 'lagi '}untuk memulai kuis.`,
  },

  word: {
    known: 'Dikuasai',
    favorite: 'Favorit',
    marked: 'Ditandai',
    listen: 'Dengarkan',
    slowly: 'Lambat',
    forms: 'Bentuk kata',
    formNames: { plural: 'Jamak', present: 'Bentuk sekarang (mudhari)' },
    shortFormNames: { plural: 'jmk.', present: 'mud.' },
    formOf: { plural: 'jamak dari', present: 'mudhari dari' },
    run: (run, full) => `${run} dari ${full} benar berturut-turut`,
    taughtIn: 'Diajarkan di',
    pos: {
      noun: 'Kata benda',
      verb: 'Kata kerja',
      particle: 'Kata tugas',
      adjective: 'Kata sifat',
      phrase: 'Ungkapan',
    },
  },

  list: {
    playAll: 'Putar semua',
    stop: 'Berhenti',
    hideTranslations: 'Sembunyikan arti',
    showTranslations: 'Tampilkan arti',
    tapToReveal: 'Ketuk untuk melihat',
    sortBy: { lesson: 'Urutkan menurut pelajaran', date: 'Urutkan menurut tanggal ditambahkan' },
    orders: { lesson: 'sesuai urutan pelajaran', date: 'dari yang terbaru' },
    remove: 'Hapus dari kata sulit',
    empty: {
      favorites: 'Belum ada kata — ketuk bintang pada kata mana pun.',
      marked: 'Belum ada kata — ketuk bendera pada kata mana pun.',
      difficult: 'Belum ada kata — kata yang dua kali salah dijawab muncul di sini.',
    },
  },

  player: {
    close: 'Tutup pemutar',
    previous: 'Kata sebelumnya',
    next: 'Kata berikutnya',
    slow: 'Lambat',
    loop: 'Berulang',
    forms: 'Bentuk',
  },

  search: {
    title: 'Cari',
    field: 'Arab atau Indonesia',
    clear: 'Hapus pencarian',
    hint: 'Ketik kata Arab (dengan atau tanpa harakat), tulisan Latinnya, atau artinya dalam bahasa Indonesia.',
    noMatch: 'Tidak ada kata yang cocok. Coba kurangi hurufnya.',
  },

  sources: {
    lessons: 'Pelajaran',
    marked: 'Kata yang ditandai',
    favorites: 'Favorit',
    difficult: 'Kata sulit',
  },
  directions: { ar2tr: 'Arab → Indonesia', tr2ar: 'Indonesia → Arab', audio2tr: 'Audio → Indonesia' },

  builder: {
    title: 'Buat kuis',
    source: 'Kata',
    choose: 'Pilih',
    direction: 'Arah terjemahan',
    count: 'Jumlah soal',
    fewer: 'Kurangi soal',
    more: 'Tambah soal',
    all: (count) => `Semua (${count})`,
    start: 'Mulai',
  },

  quiz: {
    title: 'Kuis',
    thisLesson: 'Kuis pelajaran ini',
    thisPart: 'Kuis bagian ini',
    upToLesson: (number) => `Kuis pelajaran 1–${number}`,
    options: 'Arah terjemahan dan jumlah soal',
    marked: 'Kuis kata yang ditandai',
    tooFewWords: 'Perlu minimal 4 kata',
    retry: 'Percobaan kedua',
    dontKnow: 'Tidak tahu',
    correct: 'Benar',
    correctAnswer: 'Jawaban benar',
    wrong: 'Salah',
    exit: 'Keluar dari kuis',
    exitTitle: 'Keluar dari kuis?',
    pause: 'Jeda',
    pauseTitle: 'Kuis dijeda',
    resume: 'Lanjutkan',
    exitDiscards: 'Jika Anda keluar, jawaban kuis ini tidak akan disimpan. Bintang dan bendera tetap ada.',
    exitKeeps: 'Semua soal sudah dijawab. Jika Anda keluar, hasilnya akan ditampilkan.',
  },

  result: {
    title: 'Hasil',
    score: 'Skor',
    missed: 'Dijawab salah',
    noneMissed: 'Tidak ada yang salah. Bagus!',
    repeatMissed: 'Ulangi yang salah',
    tagAll: { favorite: 'Favoritkan semua', marked: 'Tandai semua' },
    allTagged: { favorite: 'Semua sudah difavoritkan', marked: 'Semua sudah ditandai' },
    nowKnown: 'Baru dikuasai',
    answeredRight: 'Dijawab benar',
    left: (count) => `Tinggal ${count} kata untuk dipelajari.`,
    noneLeft: 'Semua kata di sini sudah dikuasai.',
    partKnown: 'Anda sudah menguasai seluruh bagian ini.',
    nextRound: 'Babak berikutnya',
    nextPart: 'Bagian berikutnya',
    nextLesson: 'Pelajaran berikutnya',
  },

  unmarking: {
    ready: 'Benar dua kali berturut-turut: tanda bisa dihapus',
    unmark: (count) => `Hapus tanda pada ${count} kata`,
    done: (count) => `Tanda pada ${count} kata dihapus.`,
  },

  cards: {
    title: 'Kartu kata',
    flip: 'Balik kartu',
    again: 'Ulangi',
    knewIt: 'Sudah tahu',
    left: (count) => `Sisa ${count} kartu`,
    hint: 'Geser ke kanan jika sudah tahu, ke kiri untuk mengulang.',
  },

  conjugation: {
    title: 'Konjugasi',
    verb: 'Kata kerja',
    tense: 'Bentuk waktu',
    root: 'Akar kata',
    tenses: { past: 'Lampau (madhi)', present: 'Sekarang (mudhari)' },
    persons: {
      '3ms': 'dia (lk.)',
      '3md': 'mereka berdua (lk.)',
      '3mp': 'mereka (lk.)',
      '3fs': 'dia (pr.)',
      '3fd': 'mereka berdua (pr.)',
      '3fp': 'mereka (pr.)',
      '2ms': 'kamu (lk.)',
      '2md': 'kalian berdua (lk.)',
      '2mp': 'kalian (lk.)',
      '2fs': 'kamu (pr.)',
      '2fd': 'kalian berdua (pr.)',
      '2fp': 'kalian (pr.)',
      '1s': 'saya',
      '1p': 'kami, kita',
    },
  },

  settings: {
    title: 'Pengaturan',
    language: 'Bahasa',
    theme: 'Tema',
    themes: { system: 'Sistem', light: 'Terang', dark: 'Gelap' },
    autoplay: 'Putar audio otomatis',
    data: 'Data Anda',
    resetProgress: 'Atur ulang kemajuan',
    resetProgressWarning:
      'Kata yang dikuasai, kata sulit, dan riwayat kuis akan dihapus. Favorit dan tanda tetap ada.',
    clearTags: 'Hapus favorit dan tanda',
    clearTagsWarning: 'Semua bintang dan bendera akan dihapus. Kemajuan Anda tetap ada.',
    about: 'Tentang',
  },

  about: {
    independence:
      'Aplikasi ini mengajarkan kosakata kitab Durusul Lughah (Madinah). Aplikasi ini independen dan tidak terkait dengan penulis maupun penerbitnya.',
    content: 'Entri dan terjemahan ditulis oleh model AI dan belum diperiksa oleh guru. Suaranya sintetis.',
    privacy:
      'Aplikasi ini bekerja tanpa internet dan tidak mengumpulkan data. Kemajuan Anda disimpan di perangkat ini dan akan hilang jika aplikasi dihapus.',
    voice: 'Suara',
    recordings: 'Dilatih dengan',
    font: 'Font Arab',
    wordLists: 'Kata per pelajaran, dari daftar',
    dictionaries: 'Dicocokkan dengan',
  },

  notices: {
    audioUnavailable: 'Audio tidak tersedia',
    saveFailed:
      'Gagal menyimpan. Kosongkan sebagian ruang penyimpanan; aplikasi akan mencoba lagi pada perubahan berikutnya.',
    newerSave:
      'Kemajuan Anda disimpan oleh versi yang lebih baru. Perbarui aplikasi; sampai saat itu tidak ada yang disimpan.',
    unreadSave:
      'Kemajuan Anda tidak dapat dibaca, jadi tidak ada yang disimpan. Datanya tidak hilang: buka ulang aplikasi.',
    restoredSave:
      'Data kemajuan Anda rusak, jadi salinan sebelumnya yang dibuka. Perubahan terakhir mungkin hilang.',
    damagedSave: 'Data kemajuan Anda rusak dan tidak dapat dibuka. Aplikasi dimulai dari awal.',
    removedFromDifficult: 'Dihapus dari kata sulit',
    progressReset: 'Kemajuan diatur ulang',
    tagsCleared: 'Favorit dan tanda dihapus',
  },

  crash: { title: 'Terjadi kesalahan', body: 'Kemajuan Anda aman.', home: 'Kembali ke Beranda' },
};
