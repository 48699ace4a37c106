// These run in the page, before the app's scripts.

/** Moves the date by `shift` ms. Time still passes as usual. */
export function shiftDate(shift) {
  const realNow = Date.now;
  Date.now = () => realNow() + shift;
  window.Date = new Proxy(Date, {
    construct: (RealDate, args, subclass) => Reflect.construct(RealDate, args.length > 0 ? args : [RealDate.now()], subclass),
  });
}

/** Adds `passGuards()`, which ends at once each running wait of `guardMs`. */
export function watchGuards(guardMs) {
  const guards = new Map();
  const { setTimeout, clearTimeout } = window;
  window.setTimeout = (callback, ms, ...args) => {
    if (ms !== guardMs) return setTimeout(callback, ms, ...args);
    const end = () => (window.clearTimeout(id), callback(...args));
    const id = setTimeout(end, ms);
    guards.set(id, end);
    return id;
  };
  window.clearTimeout = (id) => (guards.delete(id), clearTimeout(id));
  window.passGuards = () => guards.forEach((end) => end());
}
