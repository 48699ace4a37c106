// zod's main entry would bundle all 64 of its languages.
import { z } from 'zod/v3';

import { SCHEMA_VERSION } from '@/database/migrations';

import { FORMAT, FORMAT_VERSION, type Manifest } from './format';
import type { LineReader } from './lines';
import { BadBackup, damaged, notABackup, tooNew } from './refusals';

const count = z.number().int().safe().nonnegative();

// Every later format keeps these three, so that this version can tell the user to update.
const Identity = z.object({
  format: z.literal(FORMAT),
  version: z.number().int().safe().positive(),
  schema: z.number().int().safe().positive(),
});

const WholeManifest = Identity.extend({
  createdAt: z.string().datetime({ precision: 3 }),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: count })),
  photos: count,
});

export async function readManifest(reader: LineReader): Promise<Manifest> {
  const json: unknown = await reader
    .line()
    .then(JSON.parse)
    .catch((error: unknown) => {
      throw error instanceof BadBackup || error instanceof SyntaxError ? notABackup() : error;
    });
  const { data: identity } = Identity.safeParse(json);
  if (!identity) throw notABackup();
  if (identity.version > FORMAT_VERSION || identity.schema > SCHEMA_VERSION) throw tooNew();
  const { data: manifest } = WholeManifest.safeParse(json);
  if (!manifest) throw damaged('its list of contents cannot be read');
  return manifest;
}
