import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports every file of a folder, given from the project's root, by file name. */
export async function modulesIn<Module>(folder: string): Promise<[name: string, module: Module][]> {
  const modules: [string, Module][] = [];
  for (const file of readdirSync(folder).sort()) {
    modules.push([path.parse(file).name, (await import(pathToFileURL(path.resolve(folder, file)).href)) as Module]);
  }
  return modules;
}
