import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../platform';

export const nativeStorage: KeyValueStorage =
  createAsyncStorage('macControlPad');
