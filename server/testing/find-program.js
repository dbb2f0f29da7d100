import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// Debian keeps PostgreSQL's server off PATH, and .ci/run installs what Debian lacks into .tools.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const TOOLS = fileURLToPath(new URL('../../.tools/bin', import.meta.url));

export function findProgram(name) {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort((a, b) => b - a) : [];
  const folders = [
    ...versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
    TOOLS,
    ...process.env.PATH.split(delimiter),
  ];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}
