import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { runExpo } from './expo.js';
import { MOBILE, ROOT } from './folders.js';

const WEB = path.join(ROOT, 'web');
const STAMP = '.sources';
const SOURCE_FOLDERS = ['domain', 'mobile/app', 'mobile/src', 'mobile/assets', 'mobile/public'];
const SETTINGS = ['app.config.js', 'babel.config.js', 'metro.config.js', 'package.json'];
const COMPRESSIBLE = /\.(js|css|html|ttf|ico)$/;
// The highest level saves a little more, and takes many times as long.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

function filesIn(folder) {
  return fs
    .readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => fs.statSync(file).isFile());
}

function sourceFiles() {
  const code = SOURCE_FOLDERS.flatMap((folder) => filesIn(path.join(ROOT, folder)));
  const settings = SETTINGS.map((name) => path.join(MOBILE, name));
  return [...code, ...settings].filter((file) => !file.endsWith('.test.js')).sort();
}

// By content, since a clone or a change of branch gives every file a new date.
function fingerprint() {
  const hash = createHash('sha256');
  for (const file of sourceFiles()) hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

/** Naming the icon font and the logo in the page loads them beside the script, and has `offline.js` keep them. */
function preloadAssets(folder) {
  const linkTo = (subfolder, attributes) =>
    fs.readdirSync(path.join(folder, subfolder)).map((name) => `<link href="/${subfolder}/${name}" ${attributes}>`);
  const links = [
    ...linkTo('assets/generated', 'rel="preload" as="font" crossorigin'),
    ...linkTo('assets/assets', 'rel="prefetch"'),
  ];
  const page = path.join(folder, 'index.html');
  fs.writeFileSync(page, fs.readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}

function precompress(folder) {
  for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes));
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(bytes, BROTLI));
  }
}

export function webIsStale() {
  const stamp = path.join(WEB, STAMP);
  return !fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== fingerprint();
}

/** Builds aside and swaps at the end, so a running server never serves half a build and a failed one changes nothing. */
export async function buildWeb() {
  console.log('Building the web app. The first time takes a minute or two.');
  const sources = fingerprint();
  const icons = path.join(MOBILE, 'generated');
  const staging = path.join(MOBILE, 'dist', 'web');

  // Imported here so that `webIsStale` works before dependencies are installed.
  const { writeIconSubset } = await import('./icon-subset.js');
  const code = sourceFiles().filter((file) => file.endsWith('.js'));
  await writeIconSubset(code, icons);

  runExpo(['export', '--platform', 'web', '--output-dir', staging], { env: { EWMS_ICON_SUBSET: icons } });
  preloadAssets(staging);
  precompress(staging);
  fs.writeFileSync(path.join(staging, STAMP), sources);
  fs.rmSync(WEB, { recursive: true, force: true });
  fs.renameSync(staging, WEB);
  console.log('The web app is built.');
}

if (process.argv[1] === import.meta.filename && (!process.argv.includes('--if-stale') || webIsStale()))
  await buildWeb();
