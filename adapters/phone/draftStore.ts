import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DraftStore } from '../../src/services/DraftStore';

const storage = createAsyncStorage('ambledoro-draft');

export const draftStore: DraftStore = {
  read: async () => (await storage.getMany(['draft'])).draft ?? null,
  write: draft => storage.setMany({ draft }),
  erase: () => storage.removeMany(['draft']),
};
