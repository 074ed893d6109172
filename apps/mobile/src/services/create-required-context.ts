import { createContext, useContext, type Provider } from 'react';

/** Creates a context without a default value. Its hook throws outside the provider. */
export function createRequiredContext<Value>(name: string): [Provider<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`The ${name} context was read outside its provider`);
    return value;
  }

  return [context.Provider, useRequiredContext];
}
