export const read = async (bytes, { recognise }) =>
  recognise ? { pages: [await recognise(bytes)] } : { pages: [], needsOcr: true };
