import { useEffect, useReducer, useState, type ComponentType, type ReactElement } from 'react';

/** Code that is split from the startup bundle. Unlike `React.lazy`, it renders synchronously once loaded. */
export interface LazyModule<T> {
  value?: T;
  loadValue(): Promise<T>;
}

const preloadQueue: LazyModule<unknown>[] = [];

export function createLazyModule<T>(
  importValue: () => Promise<T>,
  { isPreloaded = true } = {},
): LazyModule<T> {
  let request: Promise<T> | undefined;
  const lazyModule: LazyModule<T> = {
    loadValue: () =>
      (request ??= importValue().then(
        (value) => {
          // With these fields, React's `use` reads the promise without suspending.
          void Object.assign(request as Promise<T>, { status: 'fulfilled', value });
          return (lazyModule.value = value);
        },
        (error: unknown) => {
          request = undefined;
          throw error;
        },
      )),
  };
  if (isPreloaded) preloadQueue.push(lazyModule);
  return lazyModule;
}

/** Loads the lazy modules one at a time, so that input is handled between them. */
export async function preloadLazyModules(): Promise<void> {
  // A module that fails here is imported again, and reports its error, when it is first rendered.
  for (const lazyModule of preloadQueue) await lazyModule.loadValue().catch(() => undefined);
}

/** Returns undefined until `lazyModule` has loaded. Throws to the error boundary if loading fails. */
export function useLazyModule<T>(lazyModule: LazyModule<T>, shouldLoad = true): T | undefined {
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const [failure, setFailure] = useState<{ error: unknown }>();
  const { value } = lazyModule;
  useEffect(() => {
    if (shouldLoad && value === undefined)
      lazyModule.loadValue().then(forceRender, (error: unknown) => setFailure({ error }));
  }, [lazyModule, shouldLoad, value]);
  if (failure) throw failure.error;
  return value;
}

/** Wraps the component `exportName` of a dynamically imported module. It renders nothing until loaded. */
export function createLazyComponent<Module, Name extends keyof Module>(
  importModule: () => Promise<Module>,
  exportName: Name,
): Module[Name] {
  const lazyModule = createLazyModule(importModule);
  return function LazyComponent(props: object): ReactElement | null {
    const Component = useLazyModule(lazyModule)?.[exportName] as ComponentType | undefined;
    return Component ? <Component {...props} /> : null;
  } as Module[Name];
}
