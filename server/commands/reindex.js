import { readConfig } from '../config.js';
import { withInstall } from '../context.js';
import { rebuildFacts } from '../facts/rebuild.js';
import { rebuildIndex } from '../search/rebuild.js';

export async function run() {
  const showProgress = (count) => process.stderr.isTTY && process.stderr.write(`Indexed ${count}…\r`);
  await withInstall(readConfig(), async (context) => {
    console.log(`Rebuilt the search index. Documents: ${await rebuildIndex(context, showProgress)}.`);
    await rebuildFacts(context.db);
    console.log('Rebuilt the facts that reports read.');
  });
}
