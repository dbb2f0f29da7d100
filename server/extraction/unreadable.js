/** Why a file gives no text or preview. `problem` is a key of TEXT_PROBLEMS. */
export class Unreadable extends Error {
  constructor(problem) {
    super(`The file cannot be read: ${problem}`);
    this.problem = problem;
  }
}
