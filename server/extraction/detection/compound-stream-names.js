// The container of DOC, XLS and PPT files ([MS-CFB]). The cfb library copies the whole file and can loop on a broken
// one, so it runs only in the sandbox, and the server's own thread reads just the directory.
export const COMPOUND_SIGNATURE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';

const HEADER_BYTES = 512;
const ENTRY_BYTES = 128;
const FIRST_SPECIAL_SECTOR = 0xfffffffa;
const MOST_DIRECTORY_SECTORS = 2048;
const MOST_INDEX_SECTORS = 16;

/** The names at the top of a compound file (embedded objects have their own below), or null if it is broken. */
export async function compoundStreamNames(read) {
  try {
    const names = topLevelNames(await readDirectory(read));
    return names.length > 0 ? names : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

async function readDirectory(read) {
  const header = await read(0, HEADER_BYTES);
  const sectorBytes = header.readUInt16LE(30) === 12 ? 4096 : 512;
  const readSector = (sector) => read((sector + 1) * sectorBytes, sectorBytes);

  // The index lists the sectors of the allocation table, which gives each sector's successor.
  let index = header.subarray(76);
  let indexSector = header.readUInt32LE(68);
  for (let count = 0; count < MOST_INDEX_SECTORS && indexSector < FIRST_SPECIAL_SECTOR; count++) {
    const bytes = await readSector(indexSector);
    index = Buffer.concat([index, bytes.subarray(0, -4)]);
    indexSector = bytes.readUInt32LE(sectorBytes - 4);
  }

  const sectors = new Map();
  let sector = header.readUInt32LE(48);
  while (sector < FIRST_SPECIAL_SECTOR && !sectors.has(sector) && sectors.size < MOST_DIRECTORY_SECTORS) {
    sectors.set(sector, await readSector(sector));
    const table = await readSector(index.readUInt32LE(4 * Math.floor((sector * 4) / sectorBytes)));
    sector = table.readUInt32LE((sector * 4) % sectorBytes);
  }
  return Buffer.concat([...sectors.values()]);
}

function topLevelNames(directory) {
  const names = [];
  const siblings = new Set([directory.readUInt32LE(76)]);
  for (const id of siblings) {
    const entry = directory.subarray(id * ENTRY_BYTES, (id + 1) * ENTRY_BYTES);
    if (entry.length < ENTRY_BYTES) continue;
    names.push(entry.toString('utf16le', 0, 64).split('\0')[0]);
    siblings.add(entry.readUInt32LE(68)).add(entry.readUInt32LE(72));
  }
  return names;
}
