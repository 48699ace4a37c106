import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

import { DARK, FIXED, LIGHT, type Theme } from '@/shared/constants/theme';

const FOLDER = 'src/pcTool';

/** One appearance as a rule of CSS variables. */
function variablesOf({ appearance, color, hues, tones }: Theme): string {
  const { gradient, ...blue } = hues.blue;
  const colors = {
    ...FIXED,
    ...color,
    ...blue,
    gradient: `linear-gradient(135deg, ${gradient.join()})`,
    warningInk: tones.warning.ink,
    warningSoft: tones.warning.soft,
    dangerInk: tones.danger.ink,
    dangerSoft: tones.danger.soft,
  };
  const variables = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{color-scheme:${appearance};${variables.join(';')}}`;
}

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
  const style = `${variablesOf(LIGHT)}@media(prefers-color-scheme:dark){${variablesOf(DARK)}}${await bundled('page.css')}`;
  // esbuild escapes a closing script tag, but not the opening of a comment, which can hide the real one from the browser.
  const script = (await bundled('main.ts')).replaceAll('<!--', '\\x3C!--');
  return readFileSync(`${FOLDER}/page.html`, 'utf8')
    .replace('<!-- style -->', () => `<style>${style}</style>`)
    .replace('<!-- script -->', () => `<script>${script}</script>`);
}
