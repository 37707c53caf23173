import { useEffect, useState } from 'react';

/** Returns true once a frame has been painted with the component mounted and `isReady` set. */
export function useHasPainted(isReady = true): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isReady) return undefined;
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);
  return hasPainted;
}
