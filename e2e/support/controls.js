export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const field = (within, name) => within.getByLabel(name, { exact: true });
export const heading = (within, name) => within.getByRole('heading', { name, exact: true });
export const dialog = (page) => page.getByRole('dialog').last();
