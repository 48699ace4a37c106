import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

import { FIXED, LIGHT } from '@/shared/constants/theme';

const FOLDER = 'src/pcTool';

const { gradient, ...blue } = LIGHT.hues.blue;
const THEME = {
  ...FIXED,
  ...LIGHT.color,
  ...blue,
  gradient: `linear-gradient(135deg, ${gradient.join()})`,
  warningInk: LIGHT.tones.warning.ink,
  warningSoft: LIGHT.tones.warning.soft,
  dangerInk: LIGHT.tones.danger.ink,
  dangerSoft: LIGHT.tones.danger.soft,
};

async function bundled(file: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`${FOLDER}/${file}`],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2022',
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles.map((output) => output.text).join('');
}

/** The PC tool as one page that needs no other file. */
export async function pcToolPage(): Promise<string> {
  const variables = Object.entries(THEME).map(([name, value]) => `--${name}:${value}`);
  const style = `:root{${variables.join(';')}}${await bundled('page.css')}`;
  // esbuild escapes a closing script tag, but not the opening of a comment, which can hide the real one from the browser.
  const script = (await bundled('main.ts')).replaceAll('<!--', '\\x3C!--');
  return readFileSync(`${FOLDER}/page.html`, 'utf8')
    .replace('<!-- style -->', () => `<style>${style}</style>`)
    .replace('<!-- script -->', () => `<script>${script}</script>`);
}
