// Presenters list their fields, so reply schemas only document them, and production pays nothing to apply them.

export const plainSerializer = () => (body) => JSON.stringify(body);

export const checkingSerializer =
  ({ schema }) =>
  (body) => {
    const json = JSON.stringify(body);
    schema.parse(JSON.parse(json));
    return json;
  };
