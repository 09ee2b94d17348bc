// The Turkish menus.

import type { Menus } from './en';

export const tr: Menus = {
  appName: 'Arapça Kelimeler',
  chooseLanguage: 'Dilini seç',
  home: 'Ana sayfa',
  back: 'Geri',
  cancel: 'Vazgeç',
  done: 'Bitti',
  next: 'Sonraki',
  previous: 'Önceki',
  undo: 'Geri al',
  loading: 'Yükleniyor',

  words: (count) => `${count} kelime`,
  lessons: (count) => `${count} ders`,
  lesson: (number) => `${number}. Ders`,
  placeOf: (place, size) => `${place} / ${size}`,
  knownOf: (known, total) => `${known} / ${total} kelime öğrenildi`,
  shortKnownOf: (known, total) => `${known} / ${total} öğrenildi`,
  partOf: (part, count) => `Bölüm ${part} / ${count}`,
  reviewLesson: 'Tekrar: yeni kelime yok',
  reviewHint: 'Bu derste önceki kelimeler tekrar edilir. Test, kitabın buraya kadarki kısmını kapsar.',

  today: {
    start: 'İlk derse başla',
    continue: 'Devam et',
    review: (count) => `${count} kelimeyi tekrar et`,
    courseKnown: 'Kurstaki bütün kelimeleri biliyorsun.',
    flagMore: (count, isFirst) => `Test için ${count} kelime ${isFirst ? '' : 'daha '}işaretle.`,
  },

  word: {
    known: 'Öğrenildi',
    favorite: 'Favori',
    marked: 'İşaretli',
    listen: 'Dinle',
    slowly: 'Yavaş',
    forms: 'Çekimler',
    formNames: { plural: 'Çoğul', present: 'Şimdiki zaman (muzari)' },
    shortFormNames: { plural: 'çoğ.', present: 'muz.' },
    formOf: { plural: 'tekili', present: 'mazisi' },
    run: (run, full) => `Üst üste doğru: ${run} / ${full}`,
    taughtIn: 'Geçtiği ders',
    pos: { noun: 'İsim', verb: 'Fiil', particle: 'İşlevsel kelime', adjective: 'Sıfat', phrase: 'İfade' },
  },

  list: {
    playAll: 'Tümünü dinle',
    stop: 'Durdur',
    hideTranslations: 'Çevirileri gizle',
    showTranslations: 'Çevirileri göster',
    tapToReveal: 'Görmek için dokun',
    sortBy: { lesson: 'Derse göre sırala', date: 'Eklenme tarihine göre sırala' },
    orders: { lesson: 'derse göre', date: 'eklenme tarihine göre' },
    remove: 'Zor kelimelerden çıkar',
    empty: {
      favorites: 'Henüz kelime yok — bir kelimenin yıldızına dokun.',
      marked: 'Henüz kelime yok — bir kelimenin bayrağına dokun.',
      difficult: 'Henüz kelime yok — iki kez bilemediğin kelimeler burada görünür.',
    },
  },

  player: {
    close: 'Oynatıcıyı kapat',
    previous: 'Önceki kelime',
    next: 'Sonraki kelime',
    slow: 'Yavaş',
    loop: 'Döngü',
    forms: 'Çekimler',
  },

  search: {
    title: 'Ara',
    field: 'Arapça veya Türkçe',
    clear: 'Aramayı temizle',
    hint: 'Bir kelimenin Arapçasını (harekeli veya harekesiz), okunuşunu ya da Türkçesini yaz.',
    noMatch: 'Kursta eşleşen kelime yok. Daha az harfle dene.',
  },

  sources: {
    lessons: 'Dersler',
    marked: 'İşaretli kelimeler',
    favorites: 'Favoriler',
    difficult: 'Zor kelimeler',
  },
  directions: { ar2tr: 'Arapça → Türkçe', tr2ar: 'Türkçe → Arapça', audio2tr: 'Ses → Türkçe' },

  builder: {
    title: 'Test oluştur',
    source: 'Kelimeler',
    choose: 'Seç',
    direction: 'Soru yönü',
    count: 'Soru sayısı',
    fewer: 'Daha az soru',
    more: 'Daha çok soru',
    all: (count) => `Tümü (${count})`,
    start: 'Başla',
  },

  quiz: {
    title: 'Test',
    thisLesson: 'Dersin testini çöz',
    thisPart: 'Bölümün testini çöz',
    upToLesson: (number) => `1–${number}. derslerin testini çöz`,
    options: 'Soru yönü ve sayısı',
    marked: 'İşaretli kelimelerle test çöz',
    tooFewWords: 'En az 4 kelime gerekli',
    retry: 'İkinci deneme',
    dontKnow: 'Bilmiyorum',
    correct: 'Doğru',
    correctAnswer: 'Doğru cevap',
    wrong: 'Yanlış',
    exit: 'Testten çık',
    exitTitle: 'Testten çıkılsın mı?',
    pause: 'Duraklat',
    pauseTitle: 'Test duraklatıldı',
    resume: 'Devam et',
    exitDiscards: 'Çıkarsan bu testteki cevapların silinir. Yıldızlar ve bayraklar korunur.',
    exitKeeps: 'Bütün sorular cevaplandı. Çıkarsan sonucunu görürsün.',
  },

  result: {
    title: 'Sonuç',
    score: 'Puan',
    missed: 'Yanlışlar',
    noneMissed: 'Hiç yanlış yok. Tebrikler!',
    repeatMissed: 'Yanlışları tekrar çöz',
    tagAll: { favorite: 'Tümünü favorilere ekle', marked: 'Tümünü işaretle' },
    allTagged: { favorite: 'Tümü favorilerde', marked: 'Tümü işaretli' },
    nowKnown: 'Yeni öğrenilenler',
    answeredRight: 'Doğru cevaplananlar',
    left: (count) => `Öğrenilecek ${count} kelime kaldı.`,
    noneLeft: 'Burada öğrenilecek kelime kalmadı.',
    partKnown: 'Bu bölümün tamamını öğrendin.',
    nextRound: 'Sonraki tur',
    nextPart: 'Sonraki bölüm',
    nextLesson: 'Sonraki ders',
  },

  unmarking: {
    ready: 'Üst üste iki kez doğru: işareti kaldırabilirsin',
    unmark: (count) => `${count} kelimenin işaretini kaldır`,
    done: (count) => `${count} kelimenin işareti kaldırıldı.`,
  },

  cards: {
    title: 'Kelime kartları',
    flip: 'Kartı çevir',
    again: 'Tekrar',
    knewIt: 'Bildim',
    left: (count) => `${count} kart kaldı`,
    hint: 'Bildiysen sağa, tekrar görmek için sola kaydır.',
  },

  conjugation: {
    title: 'Fiil çekimi',
    verb: 'Fiil',
    tense: 'Zaman',
    root: 'Kök harfleri',
    tenses: { past: 'Geçmiş (mazi)', present: 'Şimdiki (muzari)' },
    persons: {
      '3ms': 'o (eril)',
      '3md': 'o ikisi (eril)',
      '3mp': 'onlar (eril)',
      '3fs': 'o (dişil)',
      '3fd': 'o ikisi (dişil)',
      '3fp': 'onlar (dişil)',
      '2ms': 'sen (eril)',
      '2md': 'siz ikiniz (eril)',
      '2mp': 'siz (eril)',
      '2fs': 'sen (dişil)',
      '2fd': 'siz ikiniz (dişil)',
      '2fp': 'siz (dişil)',
      '1s': 'ben',
      '1p': 'biz',
    },
  },

  settings: {
    title: 'Ayarlar',
    language: 'Dil',
    theme: 'Tema',
    themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
    autoplay: 'Sesi otomatik çal',
    data: 'Veriler',
    resetProgress: 'İlerlemeyi sıfırla',
    resetProgressWarning:
      'Öğrenilen kelimeler, zor kelimeler ve test geçmişi silinir. Favoriler ve işaretler korunur.',
    clearTags: 'Favorileri ve işaretleri temizle',
    clearTagsWarning: 'Bütün yıldızlar ve bayraklar kaldırılır. İlerlemen korunur.',
    about: 'Hakkında',
  },

  about: {
    independence:
      'Bu uygulama Medine Arapça kursunun kelimelerini öğretir. Bağımsızdır; kursun yazarı veya yayıncılarıyla bir bağı yoktur.',
    content:
      'Kelimeler ve çeviriler bir yapay zekâ modeli tarafından yazılmıştır ve bir öğretmen tarafından kontrol edilmemiştir. Seslendirme yapaydır.',
    privacy:
      'Uygulama çevrimdışı çalışır ve hiçbir veri toplamaz. İlerlemen bu cihazda saklanır ve uygulamayı kaldırırsan silinir.',
    voice: 'Ses',
    recordings: 'Sesin eğitildiği kayıtlar',
    font: 'Arapça yazı tipi',
    wordLists: 'Derslere göre kelime listeleri',
    dictionaries: 'Karşılaştırılan sözlükler',
  },

  notices: {
    audioUnavailable: 'Ses kullanılamıyor',
    saveFailed: 'Kaydedilemedi. Depolamada yer aç; bir sonraki değişiklikte yeniden denenecek.',
    newerSave:
      'İlerlemen daha yeni bir sürümle kaydedilmiş. Uygulamayı güncelle; o zamana kadar hiçbir şey kaydedilmez.',
    unreadSave:
      'İlerlemen okunamadı, bu yüzden hiçbir şey kaydedilmiyor. Kaybolmadı: uygulamayı yeniden başlat.',
    restoredSave:
      'Kayıtlı ilerlemen bozulduğu için önceki bir kopya açıldı. Son değişikliklerin eksik olabilir.',
    damagedSave: 'Kayıtlı ilerlemen bozulduğu için açılamadı. Uygulama sıfırdan başlıyor.',
    removedFromDifficult: 'Zor kelimelerden çıkarıldı',
    progressReset: 'İlerleme sıfırlandı',
    tagsCleared: 'Favoriler ve işaretler temizlendi',
  },

  crash: { title: 'Bir sorun oluştu', body: 'İlerlemen güvende.', home: 'Ana sayfaya dön' },
};
