import { readConfig } from '../config.js';
import { withInstall } from '../context.js';
import { rebuildIndex } from '../search/rebuild.js';

export async function run() {
  const showProgress = (count) => process.stderr.isTTY && process.stderr.write(`Indexed ${count}…\r`);
  const count = await withInstall(readConfig(), (context) => rebuildIndex(context, showProgress));
  console.log(`Rebuilt the search index. Documents: ${count}.`);
}
