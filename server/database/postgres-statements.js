// Planning a short query costs PostgreSQL more than running it, so statements are made to repeat, and then kept.
import { Socket } from 'node:net';
import { PostgresQueryCompiler, PrimitiveValueListNode } from 'kysely';
import pg from 'pg';

const STATEMENTS_PER_CONNECTION = 500;
const LONGEST_KEPT_STATEMENT = 8000;
// A migration has changed the columns that a kept statement returns.
const STALE_STATEMENT = '0A000';

/** Sends the list of an `in` as one array, so that the statement is the same for a list of any length. */
export class ArrayListCompiler extends PostgresQueryCompiler {
  visitBinaryOperation(node) {
    const { leftOperand, operator, rightOperand } = node;
    if (operator.operator !== 'in' || !PrimitiveValueListNode.is(rightOperand)) return super.visitBinaryOperation(node);
    this.visitNode(leftOperand);
    this.append(' = any(');
    this.appendValue(rightOperand.values);
    this.append(')');
  }
}

/** A connection that prepares each statement once. When it is full, further ones are planned each time. */
export class PreparingClient extends pg.Client {
  #names = new Map();
  #prepared = 0;
  #socket;

  constructor(settings) {
    const socket = new Socket();
    super({ ...settings, stream: socket });
    this.#socket = socket;
  }

  query(text, values, ...rest) {
    // Queries that are made together leave in one packet, and wake PostgreSQL once.
    this.#socket.cork();
    process.nextTick(() => this.#socket.uncork());
    const name = values?.length > 0 && rest.length === 0 && this.#nameOf(text);
    if (!name) return super.query(text, values, ...rest);
    return super.query({ name, text, values }).catch((error) => {
      if (error.code === STALE_STATEMENT) this.#names.clear();
      throw error;
    });
  }

  #nameOf(text) {
    const hasRoom = this.#prepared < STATEMENTS_PER_CONNECTION && text.length <= LONGEST_KEPT_STATEMENT;
    if (hasRoom && !this.#names.has(text)) this.#names.set(text, `s${this.#prepared++}`);
    return this.#names.get(text);
  }
}
