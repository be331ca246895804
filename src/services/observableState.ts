export interface ObservableState<State> {
  /** Returns the same object until a field changes, as `useSyncExternalStore` requires. */
  get(): State;
  /** Merges `changes`, and notifies the listeners if any field differs. */
  update(changes: Partial<State>): void;
  notify(): void;
  subscribe(listener: () => void): () => void;
}

export function createObservableState<State extends object>(initialState: State): ObservableState<State> {
  const listeners = new Set<() => void>();
  let state = initialState;

  function notify(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    notify,
    get: () => state,
    update(changes) {
      if (Object.entries(changes).every(([key, value]) => state[key as keyof State] === value)) return;
      state = { ...state, ...changes };
      notify();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
