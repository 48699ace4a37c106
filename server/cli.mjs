#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { serve } from './server.mjs';

// A browser keeps its storage by address, so the ledger is found again only at the same port.
const USUAL_PORT = 47210;

const USAGE = `Usage: lot-tracker [--port NUMBER]

Serves the app and the PC tool to this computer alone, on port ${USUAL_PORT}.
The browser keeps a separate ledger for each port.`;

async function main() {
  const { values } = parseArgs({ options: { port: { type: 'string', default: String(USUAL_PORT) }, help: { type: 'boolean' } } });
  if (values.help) return console.log(USAGE);
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65535)
    throw new Error(`"${values.port}" is no port: give a number from 1 to 65535.`);

  const { url } = await serve(fileURLToPath(new URL('../dist', import.meta.url)), port).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. If Lot Tracker is already running, open http://127.0.0.1:${port}; otherwise stop what holds the port.`,
    );
  });
  console.log(`Lot Tracker: ${url}\nPC tool:     ${url}/pc-tool.html\nPress Ctrl+C to stop.`);
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
