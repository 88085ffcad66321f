import type { Storage } from '@/lib/device/storage';

/** Device storage that lives as long as the object, so it can outlast a simulated restart. */
export class MemoryStorage implements Storage {
  readonly values = new Map<string, string>();
  /** In characters. */
  capacity = Infinity;

  async keys(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  async getMany(keys: string[]) {
    return keys.map((key) => this.values.get(key));
  }

  async set(key: string, value: string) {
    if (this.used() - (this.values.get(key)?.length ?? 0) + value.length > this.capacity)
      throw new Error('The disk is full.');
    this.values.set(key, value);
  }

  async update(key: string, rewrite: (stored: string | undefined) => string) {
    await this.set(key, rewrite(this.values.get(key)));
  }

  async remove(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }

  used() {
    return [...this.values.values()].reduce((total, value) => total + value.length, 0);
  }
}
