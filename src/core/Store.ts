import { useSyncExternalStore } from 'react';
import { createEmitter, type Unsubscribe } from './Emitter';

export interface ReadableStore<Value> {
  get(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Store<Value> extends ReadableStore<Value> {
  /** Notifies the listeners, unless `value` is identical to the current one. */
  set(value: Value): void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  const changes = createEmitter();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    subscribe: changes.subscribe,
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      changes.emit();
    },
  };
}

/**
 * A store whose value is computed from `dependencies`, on the first read after one changes. It
 * notifies on every such change, even when the computed value stays the same.
 */
export function deriveStore<Value>(
  dependencies: Pick<ReadableStore<unknown>, 'subscribe'>[],
  computeValue: () => Value,
): ReadableStore<Value> {
  const changes = createEmitter();
  let cache: { value: Value } | null = null;
  for (const dependency of dependencies) {
    dependency.subscribe(() => {
      cache = null;
      changes.emit();
    });
  }
  return { get: () => (cache ??= { value: computeValue() }).value, subscribe: changes.subscribe };
}

export function useStore<Value>(store: ReadableStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}

/** `select` must return a primitive or a reference that the store's value already holds. */
export function useStoreSelector<Value, Selected>(
  store: ReadableStore<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
