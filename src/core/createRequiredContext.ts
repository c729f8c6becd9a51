import { createContext, useContext } from 'react';

/** Returns a context and a hook that reads it, and throws outside of its provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [Context, useValue] as const;
}
