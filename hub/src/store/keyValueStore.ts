/** Durable JSON values by key. */
export interface KeyValueStore {
  readValue<Value>(key: string): Value | undefined;
  /** Never throws: returns false when the write failed, for example on a full disk. */
  writeValue(key: string, value: unknown): boolean;
}
