import { type Context, createContext, use } from 'react';

/** A context, and a hook that fails loudly outside its provider. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  return [
    context,
    function useRequired() {
      const value = use(context);
      if (value === null) throw new Error(`No ${name} is provided here.`);
      return value;
    },
  ];
}
