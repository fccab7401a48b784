import { useSyncExternalStore } from 'react';

export type Unsubscribe = () => void;

export function createEmitter<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload: Payload) => [...listeners].forEach((listener) => listener(payload)),
    subscribe(listener: (payload: Payload) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** State that lives outside React. Components read it with `useStore`. */
export interface Store<State> {
  getState(): State;
  setState(state: State): void;
  subscribe(listener: (state: State) => void): Unsubscribe;
}

export function createStore<State>(initialState: State): Store<State> {
  const { emit, subscribe } = createEmitter<State>();
  let state = initialState;
  return {
    subscribe,
    getState: () => state,
    setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      emit(state);
    },
  };
}

export function useStore<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
