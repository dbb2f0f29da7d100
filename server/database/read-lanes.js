import { Problem } from '../errors.js';
import { openLanePool } from './lane-pool.js';

export function createReadLanes(config) {
  const pools = {};
  const preparations = {};
  return {
    /** Gives each of a lane's threads a read to do before it takes any other. Call it before the lane's first `run`. */
    prepareWith(lane, moduleUrl, name) {
      preparations[lane] = { moduleUrl: String(moduleUrl), name };
    },
    /**
     * Calls the export `name` of the module at `moduleUrl` as `name(trx, input, { dialect })`, in a worker thread and
     * on one snapshot. Input and result are cloned. A mocked clock does not reach a worker: pass `now` in.
     */
    async run(lane, moduleUrl, name, input) {
      pools[lane] ??= openLanePool(lane, config, preparations[lane]);
      const { result, problem } = await pools[lane].run({ moduleUrl: String(moduleUrl), name, input });
      if (problem) throw new Problem(problem.code, problem.params, problem.errors);
      return result;
    },
    close: () => Promise.all(Object.values(pools).map((pool) => pool.close())),
  };
}
