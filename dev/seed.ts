import { createAsyncStorage } from '@react-native-async-storage/async-storage';

declare global {
  interface Window {
    /** Writes `entries` to the app's storage, for `npm run bench`. */
    seedStorage(entries: Record<string, string>): Promise<void>;
  }
}

window.seedStorage = entries =>
  createAsyncStorage('wortbiber').setMany(entries);
