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

/** Adds a provider's service, offered on Thursdays. */
export const addDrainCutting = async (provider) => {
  await provider.button('providers.add').click();
  await provider.field('providers.serviceName').fill('Drain cutting');
  await provider.field('providers.price').fill('4,500');
  await provider.field('providers.unit').fill('day');
  await provider.page.getByRole('checkbox', { name: 'Thu' }).click();
  await provider.button('common.save').click();
};
