import { v7 } from 'uuid';

/** Version 7 UUIDs sort in creation order, which breaks ties between equal timestamps. */
export function createId(): string {
  return v7();
}
