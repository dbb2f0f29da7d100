import { sql } from 'kysely';
import { typeOfFormat } from '../../../domain/formats.js';
import { followChanges } from './change-feed.js';

const ENTRIES = sql`
  select "changed"."number", "changed"."stamp", "changed"."titleWords", "changed"."textWords", "changed"."partCount",
    "changed"."home", d."id", d."folderId", d."aclId", d."ownerId", d."format", d."tags", d."lendable", d."updatedAt"
  from "searchEntries" as "changed"
  left join "documents" d on d."id" = "changed"."documentId" and d."deletedAt" is null`;

/** Gives each distinct value a small number, its code. */
class Dictionary {
  values = [];
  codes = new Map();

  add(value) {
    if (!this.codes.has(value)) this.codes.set(value, this.values.push(value) - 1);
    return this.codes.get(value);
  }
}

const COLUMNS = {
  folder: Int32Array,
  owner: Int32Array,
  home: Int32Array,
  type: Uint8Array,
  tags: Int32Array,
  hasOwnAcl: Uint8Array,
  lendable: Uint8Array,
  updatedAt: Float64Array,
  titleWords: Uint16Array,
  textWords: Int32Array,
  partCount: Uint16Array,
};

/** What ranking, filters and facets need of each document, in arrays by its number. A binned or purged one has no id. */
export class Documents {
  ids = [];
  columns = Object.fromEntries(Object.entries(COLUMNS).map(([name, Column]) => [name, new Column(0)]));
  dictionaries = Object.fromEntries(
    ['folder', 'owner', 'home', 'type', 'tags'].map((name) => [name, new Dictionary()]),
  );
  #follow = followChanges(ENTRIES, 'number');
  #onChange;

  constructor(onChange) {
    this.#onChange = onChange;
  }

  catchUp(trx, stampBounds) {
    return this.#follow(trx, stampBounds, (row) => {
      this.#store(row);
      this.#onChange(row.number);
    });
  }

  #store(row) {
    const { number } = row;
    if (number >= this.columns.folder.length) this.#grow(Math.ceil(1.25 * number) + 100);
    while (this.ids.length <= number) this.ids.push(null);
    this.ids[number] = row.id;
    if (!row.id) return;
    const { columns, dictionaries } = this;
    columns.folder[number] = dictionaries.folder.add(row.folderId);
    columns.owner[number] = dictionaries.owner.add(row.ownerId);
    columns.home[number] = dictionaries.home.add(row.home);
    columns.type[number] = dictionaries.type.add(typeOfFormat(row.format));
    columns.tags[number] = dictionaries.tags.add(row.tags);
    columns.hasOwnAcl[number] = row.aclId !== null;
    for (const name of ['lendable', 'updatedAt', 'titleWords', 'textWords', 'partCount'])
      columns[name][number] = row[name];
  }

  #grow(length) {
    for (const [name, Column] of Object.entries(COLUMNS)) {
      const grown = new Column(length);
      grown.set(this.columns[name]);
      this.columns[name] = grown;
    }
  }
}
