// Tells a screen reader whether the answer was right, and if not, what was.

import type { ReactElement } from 'react';

import { useLang, useMenus } from '@/context/presentation-context';
import { localize } from '@/models/language';
import { currentQuestion, type Session } from '@/models/quiz-session';

import { Announcement } from '../ui/Announcement';

export function VerdictAnnouncement({ session }: { session: Session }): ReactElement {
  const { quiz } = useMenus();
  const { reply } = session;
  const { word, form } = currentQuestion(session);
  const meaning = localize(word.translations, useLang()).text;
  const correction = `${quiz.wrong}. ${quiz.correctAnswer}: ${(form ?? word).transliteration}, ${meaning}`;
  return <Announcement message={reply && (reply.choice === word ? quiz.correct : correction)} />;
}
