import { expect, test } from 'vitest';

import { codeWatcher } from '@/features/scan/watchCodes';
import { fakeScanner } from '@/services/scanner/fake';

function camera() {
  const scanner = fakeScanner();
  const state = { time: 0, free: true, acted: [], held: new Set() };
  const watcher = codeWatcher(() => state.time);
  const handlers = {
    isFree: () => state.free,
    onNew: ({ text }) => state.acted.push(text),
    onHeld: ({ text }) => state.held.add(text),
  };
  return Object.assign(state, {
    start: () => watcher.watch(scanner, handlers),
    /** Ten frames a second, each with all of `texts` in it. */
    film(seconds, ...texts) {
      for (let frame = 0; frame < seconds * 10; frame++, state.time += 100) {
        scanner.frame(...texts.map((text) => ({ type: 'qr', text })));
      }
    },
  });
}

test('a code acts once while it stays in sight or flickers, and again after it has been away', () => {
  const view = camera();
  view.start();
  view.film(60, 'A', 'B');
  view.film(1);
  view.film(1, 'A');
  expect(view.acted).toEqual(['A', 'B']);
  view.film(3);
  view.film(1, 'A');
  expect(view.acted).toEqual(['A', 'B', 'A']);
});

test('a code seen while another is being dealt with acts afterwards', () => {
  const view = camera();
  view.start();
  view.film(1, 'A');
  view.free = false;
  view.film(10, 'A', 'B');
  expect(view.acted).toEqual(['A']);
  view.free = true;
  view.film(1, 'A', 'B');
  expect(view.acted).toEqual(['A', 'B']);
});

test('coming back to the same code holds it, and a stopped camera acts on nothing', () => {
  const view = camera();
  const stop = view.start();
  view.film(0.1, 'A');
  stop();
  view.film(60, 'B');
  view.start();
  view.film(5, 'A');
  expect([view.acted, [...view.held]]).toEqual([['A'], ['A']]);
});

test('coming back to a label with two codes acts on neither', () => {
  const view = camera();
  const stop = view.start();
  view.film(0.1, 'A');
  view.free = false;
  view.film(0.3, 'A', 'B');
  stop();
  view.film(60);
  view.free = true;
  view.start();
  view.film(5, 'B', 'A');
  expect([view.acted, [...view.held]]).toEqual([['A'], ['A']]);
});
