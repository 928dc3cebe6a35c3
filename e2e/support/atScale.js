/** What a person does on the weighing screen of a phone from openPhone. */
export default (phone) => {
  const { page } = phone;
  // The round's next step is in the page too, out of sight.
  const part = (testID) => page.getByTestId(testID).filter({ visible: true });
  const scale = {
    part,
    receipt: part('receipt'),
    saveButton: part('save-weighing'),

    /** Waits on the home until the first download is whole. */
    ready: () =>
      page
        .getByTestId('today-kg')
        .getByText(/\d\.\d/)
        .waitFor(),
    /** Goes from the home to the weighing screen, once the growers have arrived. */
    async open() {
      await scale.ready();
      await page.getByTestId('weigh').click();
      await part('scan-panel').waitFor();
    },
    /** Types as a USB scanner does, wherever the focus is. */
    async scan(text) {
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    },
    named: (name) => page.getByRole('heading', { name }).waitFor(),
    /** Taps keys of the keypad. */
    async keys(keys) {
      for (const key of keys) await part(`key-${key}`).click();
    },
    /** Fills the form's fields, by their names in a weighing. */
    async fill(values) {
      for (const [name, value] of Object.entries(values)) await part(name).fill(`${value}`);
    },
    /** Saves a weight that the sample's history makes unusual on some days of the month only. */
    async saveAnyway() {
      const yes = phone.button('weighing.doubt.save');
      await scale.saveButton.click();
      await yes.or(scale.receipt).waitFor();
      if (await yes.isVisible()) await yes.click();
      await scale.receipt.waitFor();
    },
    async save() {
      await scale.saveButton.click();
      await scale.receipt.waitFor();
    },
  };
  return scale;
};
