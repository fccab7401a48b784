import { useEffect } from 'react';
import { createStore, useStore } from '@/utils/store';

const isScrollLocked = createStore(false);

/** Keeps screens and sheets still during a drag, which an iOS scroll view would otherwise cancel. */
export function useScrollLock(isDragging: boolean): void {
  useEffect(() => {
    if (!isDragging) return;
    isScrollLocked.setState(true);
    return () => isScrollLocked.setState(false);
  }, [isDragging]);
}

export function useIsScrollEnabled(): boolean {
  return !useStore(isScrollLocked);
}
