import chunks from '@tea-grower/domain/chunks';
import { growerCode } from '@tea-grower/domain/codes';
import QRCode from 'qrcode';
import { translatorFor } from '../../i18n';
import { A4, html, printPage } from '../../services/print';
import { bookOf } from './GrowerRow';

export const CARDS_PER_SHEET = 10;

// Two across and five down, each the size of a bank card, with a line to cut along.
const STYLE = html`<style>
  .sheet {
    display: flex;
    flex-wrap: wrap;
    width: 172mm;
    margin: 0 auto;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .card {
    box-sizing: border-box;
    display: flex;
    align-items: center;
    width: 86mm;
    height: 54mm;
    padding-right: 3mm;
    border: 0.2mm dashed;
    font-size: 8pt;
    line-height: 1.4;
  }
  .card img {
    flex: none;
    width: 40mm;
    height: 40mm;
  }
  .card p {
    margin: 0.5mm 0;
  }
  .name,
  .book {
    font-size: 12pt;
    font-weight: bold;
  }
  .long .name {
    font-size: 8pt;
  }
</style>`;

const LONG_NAME = 30;

const cardOf = async (grower, center, officeLanguage) => {
  const t = translatorFor(grower.language ?? officeLanguage);
  const svg = await QRCode.toString(growerCode(grower.id), { type: 'svg' });
  const isLong = grower.name.length > LONG_NAME;
  return html`<div class="card ${isLong && 'long'}" lang="${t.language}">
    <img alt="" src="data:image/svg+xml,${encodeURIComponent(svg)}" />
    <div>
      <p>${center?.factoryName}</p>
      <p class="name">${grower.name}</p>
      <p class="book">${bookOf(t, grower)}</p>
      <p>${center?.name}</p>
      <p>${!isLong && t('registry.showCode')}</p>
    </div>
  </div>`;
};

/** Prints the QR cards of a centre's growers on A4, each in its grower's language. */
export default async (t, growers, center) => {
  const cards = await Promise.all(growers.map((grower) => cardOf(grower, center, t.language)));
  const sheets = chunks(cards, CARDS_PER_SHEET).map(
    (sheet) => html`<div class="sheet">${sheet}</div>`,
  );
  const body = html`${STYLE}${sheets}`;
  await printPage({ title: t('registry.cards.title'), language: t.language, paper: A4, body });
};
