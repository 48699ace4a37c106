import { useLayoutEffect, useRef, useState } from 'react';

type Handler = (...args: never[]) => unknown;

/** The same object on every render, whose functions call the latest `handlers`. It lets a memoised row skip a render. */
export function useStable<Handlers extends Record<keyof Handlers, Handler>>(handlers: Handlers): Handlers {
  const latest = useRef(handlers);
  useLayoutEffect(() => void (latest.current = handlers));
  // eslint-disable-next-line react-hooks/refs -- the ref is read when a handler is called, never during a render
  const [stable] = useState(() => {
    const names = Object.keys(handlers) as (keyof Handlers)[];
    return Object.fromEntries(names.map((name) => [name, (...args: never[]) => latest.current[name](...args)]));
  });
  return stable as Handlers;
}
