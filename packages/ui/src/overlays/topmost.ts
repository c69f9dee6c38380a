import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that tells each of its mounted callers whether it was the last to mount. */
export function createTopmostHook(onEmpty?: () => void): () => boolean {
  const useStack = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useTopmost(): boolean {
    const id = useId();
    useEffect(() => {
      useStack.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => {
        useStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
        if (useStack.getState().ids.length === 0) onEmpty?.();
      };
    }, [id]);
    return useStack(({ ids }) => ids.at(-1) === id);
  };
}
