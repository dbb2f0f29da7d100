// What can be proved about the phone app without a native SDK: that its projects generate, and its code bundles.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { MOBILE, ROOT, runExpo } from './expo.js';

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
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
}

prebuild();
// Hermes's compiler ships for x64 Linux only, and a native build makes its own bytecode anyway.
runExpo(['export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', 'dist/native']);
