import { use, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | undefined>): T {
  const value = use(context);
  if (value === undefined) throw new Error('The component is rendered outside the provider of its context');
  return value;
}
