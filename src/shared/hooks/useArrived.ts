import { useEffect, useState } from 'react';

/** A little longer than the gap between the two touches of a double tap. */
export const DOUBLE_TAP_MS = 350;

/**
 * False for a moment after a screen or sheet comes into view. Its main button often lands under the finger that opened
 * it, and the second touch of a double tap on Review must not be a tap on Apply.
 */
export function useArrived(inView = true): boolean {
  const [arrived, setArrived] = useState(false);
  useEffect(() => {
    if (!inView) return;
    const timer = setTimeout(() => setArrived(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setArrived(false);
    };
  }, [inView]);
  return arrived;
}
