export const box = (page) => page.getByRole('searchbox');
export const hit = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}\\b.*·`) });
