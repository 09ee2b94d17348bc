// The two resets of Settings, each behind its confirmation.

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { withoutProgress, withoutTags } from '@/models/word-state';

import { useConfirm } from './confirm/use-confirm';
import { useChangeWords } from './use-change-words';

export function useResets(): { askToResetProgress: () => void; askToClearTags: () => void } {
  const { store, notify } = useServices();
  const { settings, cancel } = useMenus();
  const changeWords = useChangeWords();
  const confirm = useConfirm();
  const ask = (action: string, message: string, onConfirm: () => void): void =>
    confirm({ title: action, message, confirm: action, cancel }, onConfirm);

  return {
    askToResetProgress: () =>
      ask(settings.resetProgress, settings.resetProgressWarning, () => {
        changeWords(store.get('wordStates').keys(), withoutProgress);
        store.delete('schedules');
        store.delete('quizRecords');
        store.delete('lastLessonId');
        notify('progressReset');
      }),
    askToClearTags: () =>
      ask(settings.clearTags, settings.clearTagsWarning, () => {
        changeWords(store.get('wordStates').keys(), withoutTags);
        notify('tagsCleared');
      }),
  };
}
