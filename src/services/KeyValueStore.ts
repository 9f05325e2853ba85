import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** `setMany` is atomic. */
export type KeyValueStore = Pick<AsyncStorage, 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'>;
