import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const QUOTED_NAME = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g;

/** Writes an icon font and name table holding only the icons that `sourceFiles` name: about 2% of the whole. */
export async function writeIconSubset(sourceFiles, folder) {
  const allGlyphs = require(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);
  const sources = await Promise.all(sourceFiles.map((file) => fs.readFile(file, 'utf8')));
  const names = new Set(sources.flatMap((source) => source.match(QUOTED_NAME) ?? []));
  const glyphs = Object.entries(allGlyphs).filter(([name]) => names.has(name));

  const wholeFont = await fs.readFile(require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(path.join(folder, 'MaterialCommunityIcons.json'), JSON.stringify(Object.fromEntries(glyphs)));
  await fs.writeFile(path.join(folder, 'MaterialCommunityIcons.ttf'), await subsetFont(wholeFont, characters));
}
