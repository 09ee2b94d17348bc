// Tells a screen reader whether the answer was right, and if not, what was.

import type { ReactElement } from 'react';

import { useLang, useMenus } from '@/context/presentation-context';
import type { Word } from '@/models/content';
import { localize } from '@/models/language';

import { Announcement } from '../ui/Announcement';

type VerdictAnnouncementProps = { answer: Word; picked: Word | null };

export function VerdictAnnouncement({ answer, picked }: VerdictAnnouncementProps): ReactElement {
  const { quiz } = useMenus();
  const meaning = localize(answer.translations, useLang()).text;
  const correction = `${quiz.wrong}. ${quiz.correctAnswer}: ${answer.transliteration}, ${meaning}`;
  return <Announcement message={picked && (picked.id === answer.id ? quiz.correct : correction)} />;
}
