import { CommandError } from '../command-error.js';

export function failOnFaults(faults, conclusion) {
  if (faults.length > 0) throw new CommandError([conclusion, ...faults].join('\n'));
}
