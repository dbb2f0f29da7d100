// What can be proved about the phone app without a native SDK: that its projects generate, and its code bundles.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runExpo } from './expo.js';
import { MOBILE, ROOT } from './folders.js';

const ANDROID = 'android/app/src/main';
const PICTURES = [
  `${ANDROID}/res/mipmap-xxhdpi/ic_launcher_foreground.webp`,
  `${ANDROID}/res/drawable-xxhdpi/splashscreen_logo.png`,
  'ios/EWMS/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/EWMS/Images.xcassets/SplashScreenLogo.imageset/image.png',
];

/** A new plugin must not bring in a permission unnoticed, nor an upgrade drop the name, link scheme or pictures. */
function checkProjects(folder) {
  const read = (name) => fs.readFileSync(path.join(folder, name), 'utf8');
  const [manifest, plist] = [read(`${ANDROID}/AndroidManifest.xml`), read('ios/EWMS/Info.plist')];

  assert.deepEqual(manifest.match(/(?<=permission\.)\w+(?="\/>)/g), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  assert.deepEqual(plist.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  assert.doesNotMatch(read('ios/EWMS/EWMS.entitlements'), /<key>/);
  assert.match(read(`${ANDROID}/res/values/strings.xml`), /"app_name">EWMS</);
  assert.match(manifest, /android:scheme="ewms"/);
  assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>ewms</);
  for (const picture of PICTURES) fs.accessSync(path.join(folder, picture));
}

/** In a copy, since prebuild writes into the project and rewrites its package.json. */
function prebuild() {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'ewms-prebuild-'));
  const copy = path.join(scratch, 'mobile');
  try {
    for (const name of ['package.json', 'app.config.js', 'assets']) {
      fs.cpSync(path.join(MOBILE, name), path.join(copy, name), { recursive: true });
    }
    fs.copyFileSync(path.join(ROOT, 'package.json'), path.join(scratch, 'package.json'));
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], { cwd: copy, env: { CI: '1' } });
    checkProjects(copy);
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
}

prebuild();
// Hermes's compiler ships for x64 Linux only, and a native build makes its own bytecode anyway.
runExpo(['export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', 'dist/native']);
