import type { KeyValueStorage } from '../../src/store/database';

/** Whether a call fails, and how much of it has taken effect by then. */
export type Mishap = 'before' | 'halfway' | 'after' | undefined;

/** AsyncStorage in a Map. Like the real one, `setMany` is all or nothing. */
export class MemoryStorage implements KeyValueStorage {
  values: Map<string, string>;
  keysRead: string[] = [];
  /** Asked at every call. */
  mishap: (call: keyof KeyValueStorage) => Mishap = () => undefined;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  failOnce(failing: keyof KeyValueStorage, mishap: Mishap = 'before') {
    const pending = [mishap];
    this.mishap = call => (call === failing ? pending.pop() : undefined);
  }

  dump() {
    return Object.fromEntries(this.values);
  }

  getItem(key: string) {
    this.keysRead.push(key);
    return this.perform('getItem', () => this.values.get(key) ?? null);
  }

  getAllKeys() {
    return this.perform('getAllKeys', () => [...this.values.keys()].sort());
  }

  setMany(entries: Record<string, string>) {
    return this.perform('setMany', () =>
      Object.entries(entries).forEach(entry => this.values.set(...entry)),
    );
  }

  removeMany(keys: string[]) {
    return this.perform('removeMany', mishap =>
      keys
        .slice(0, mishap === 'halfway' ? keys.length / 2 : undefined)
        .forEach(key => this.values.delete(key)),
    );
  }

  private async perform<Result>(
    call: keyof KeyValueStorage,
    effect: (mishap: Mishap) => Result,
  ) {
    const mishap = this.mishap(call);
    if (!mishap) {
      return effect(mishap);
    }
    if (mishap !== 'before') {
      effect(mishap);
    }
    throw new Error(`${call} failed`);
  }
}
