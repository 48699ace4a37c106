import type { Printer } from './types';

let frame: HTMLIFrameElement | undefined;

export const printer: Printer = {
  // The frame stays until the next print: some browsers return from print() while their dialog still reads it.
  async offer(name, html) {
    frame?.remove();
    const pages = (frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html, inert: true }));
    pages.style.cssText = 'position:fixed;width:0;height:0;border:0';
    await new Promise((onload) => document.body.append(Object.assign(pages, { onload })));
    pages.contentWindow?.print();
  },
};
