import { required } from '@/shared/utils/errors';

export function byId<Found extends HTMLElement = HTMLElement>(id: string): Found {
  return required(document.getElementById(id), id) as Found;
}

/** Children that are strings become text, never markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

export const buttons = (...children: Node[]) => element('div', { className: 'buttons' }, ...children);

export const callout = (tone: 'info' | 'warning' | 'danger', ...children: (Node | string)[]) =>
  element('div', { className: `callout ${tone}`, role: tone === 'danger' ? 'alert' : 'status' }, ...children);
