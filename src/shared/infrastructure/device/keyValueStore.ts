import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../ports/storage';

export function createKeyValueStore(): KeyValueStore {
  return createAsyncStorage('mortise');
}
