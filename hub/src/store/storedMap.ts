import type { ValueStore } from './valueStore.js';

/** A small map under one store key. Each change is staged with `ValueStore.stageValue`. */
export class StoredMap<Value> {
  constructor(
    private readonly store: ValueStore,
    private readonly storeKey: string,
  ) {}

  getEntry(key: string): Value | undefined {
    return this.readEntries()[key];
  }

  listEntries(): [string, Value][] {
    return Object.entries(this.readEntries());
  }

  listKeys(): string[] {
    return Object.keys(this.readEntries());
  }

  listValues(): Value[] {
    return Object.values(this.readEntries());
  }

  setEntry(key: string, value: Value): void {
    const entries = this.readEntries();
    entries[key] = value;
    this.store.stageValue(this.storeKey, entries);
  }

  deleteEntry(key: string): void {
    const entries = this.readEntries();
    if (!(key in entries)) return;
    delete entries[key];
    this.store.stageValue(this.storeKey, entries);
  }

  private readEntries(): Record<string, Value> {
    return this.store.readValue(this.storeKey) ?? {};
  }
}
