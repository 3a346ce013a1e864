import type { KeyValueStorage } from '@/services/storage';

export class InMemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  getItem = async (key: string) => this.values.get(key) ?? null;

  setItem = async (key: string, value: string) => {
    this.values.set(key, value);
  };

  removeItem = async (key: string) => {
    this.values.delete(key);
  };
}
