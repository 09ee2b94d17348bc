// Where Continue leads.

import { useServices } from '@/context/services-context';
import { placeToStudy, type StudyPlace } from '@/models/parts';

import { useRecords, useWordStates } from './use-records';

/** Null once the whole course is known. */
export function useStudyPlace(): StudyPlace | null {
  const { catalog } = useServices();
  const states = useWordStates();
  const lessonId = useRecords((records) => records.lastLessonId);
  return placeToStudy(catalog.lessons, states, { lessonId });
}
