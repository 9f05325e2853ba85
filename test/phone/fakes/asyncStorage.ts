/** Stands in for @react-native-async-storage/async-storage. */
import { createMemoryStorage } from '../../standIns/memoryStorage';

export const fakeStorage = createMemoryStorage();

export const createAsyncStorage = () => fakeStorage;
