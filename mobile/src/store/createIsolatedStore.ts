import { createStore, type StoreApi } from 'zustand/vanilla';

/** The part of a store that screens and tasks may use: it has no `setState`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/**
 * Creates a store whose subscribers cannot throw into `setState`. A store sets its state after the
 * commit, so such an error would report a durable edit as failed, and skip the other subscribers.
 */
export function createIsolatedStore<State>(initialState: State): StoreApi<State> {
  const store = createStore<State>(() => initialState);
  return {
    ...store,
    subscribe: listener =>
      store.subscribe((state, previousState) => {
        try {
          listener(state, previousState);
        } catch (error) {
          console.error('A store subscriber threw an error.', error);
        }
      }),
  };
}
