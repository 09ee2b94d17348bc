// Tells a screen reader whether the answer was right, and if not, what was.

import type { ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';

import { useLang, useMenus } from '@/context/presentation-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Word } from '@/models/content';
import { localize } from '@/models/language';

type VerdictAnnouncementProps = { answer: Word; picked: Word | null };

export function VerdictAnnouncement({ answer, picked }: VerdictAnnouncementProps): ReactElement | null {
  const { quiz } = useMenus();
  const meaning = localize(answer.translations, useLang()).text;
  const correction = `${quiz.wrong}. ${quiz.correctAnswer}: ${answer.transliteration}, ${meaning}`;
  const message = picked && (picked.id === answer.id ? quiz.correct : correction);
  useAnnouncement(message);

  // Browsers have no announcement call; they read out changes to a status region.
  return Platform.OS === 'web' ? (
    <View role="status" className="absolute h-px w-px overflow-hidden opacity-0">
      <Text>{message}</Text>
    </View>
  ) : null;
}
