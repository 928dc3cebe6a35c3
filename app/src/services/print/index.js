import Problem from '@tea-grower/domain/Problem';
import html from './html';
import sendToPrinter from './sendToPrinter';

export { html };

export const A4 = { widthMm: 210, heightMm: 297, marginMm: 10 };

/** A 58 mm roll, of which the head prints the middle 48 mm. */
export const RECEIPT_ROLL = { widthMm: 58, heightMm: 160, marginMm: 5 };

/** Prints `body`, made with `html`, which may hold its own <style>. Rejects with a Problem. */
export const printPage = async ({ title, language, paper, body }) => {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: ${paper.widthMm}mm ${paper.heightMm}mm;
            margin: ${paper.marginMm}mm;
          }
          body {
            margin: 0;
            font-family: NotoSans, NotoSansSinhala, NotoSansTamil, sans-serif;
            line-height: 1.5;
            overflow-wrap: anywhere;
          }
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  await sendToPrinter(String(page), paper).catch(() => {
    throw new Problem('print_failed');
  });
};
