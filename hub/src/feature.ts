/** A module of hub behaviour. The hub itself cancels its timers and bus listeners when it stops. */
export interface Feature {
  startFeature(): void;
  stopFeature?(): void;
}
