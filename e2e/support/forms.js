/** Types into a phone's fields, by the translation keys of their labels. */
export const fillForm = async (phone, values) => {
  for (const [key, value] of Object.entries(values)) await phone.field(key).fill(value);
};

/** Chooses a record by name in the field that opens a search. */
export const pick = async ({ page, t }, key, name) => {
  await page.getByRole('button', { name: new RegExp(`^${t(key)}`) }).click();
  await page.getByRole('dialog').getByText(name).click();
};

/** A button of the open sheet. */
export const inSheet = ({ page, t }, key) =>
  page.getByRole('dialog').getByRole('button', { name: t(key), exact: true });
