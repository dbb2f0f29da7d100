// Presenters list their fields, so reply schemas only document them, and production pays nothing to apply them.

/** A reply that another thread has already written out, since text crosses threads far faster than many objects. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }
}

const jsonOf = (body) => (body instanceof JsonText ? body.text : JSON.stringify(body));

export const plainSerializer = () => jsonOf;

export const checkingSerializer =
  ({ schema }) =>
  (body) => {
    const json = jsonOf(body);
    schema.parse(JSON.parse(json));
    return json;
  };
