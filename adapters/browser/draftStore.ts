import type { DraftStore } from '../../src/services/DraftStore';

const KEY = 'ambledoro-draft';

/** localStorage has written by the time it returns. A closing page may abort a write to IndexedDB. */
export const draftStore: DraftStore = {
  read: async () => localStorage.getItem(KEY),
  write: async text => localStorage.setItem(KEY, text),
  erase: async () => localStorage.removeItem(KEY),
};
