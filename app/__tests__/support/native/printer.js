/** The PDF maker and the share sheet. `pages` and `shared` are what each was given. */
export const printer = {
  pages: [],
  shared: [],
  pdfModule: {
    convert: async (options) => ({ filePath: `/cache/page${printer.pages.push(options)}.pdf` }),
  },
  shareModule: {
    getConstants: () => ({}),
    open: async (options) => ({ success: printer.shared.push(options) > 0, message: 'OK' }),
  },
};
