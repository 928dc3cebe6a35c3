import { html } from '../../services/print';

// Both take the words that wordReceipt.js gives.

export const receiptText = ({ title, name, remarks, steps, net, facts }) =>
  [[title, name, ...remarks], [...steps, net], facts]
    .map((block) =>
      block.map((line) => (line.label ? `${line.label}: ${line.value}` : line)).join('\n'),
    )
    .join('\n\n');

const row = ({ label, value }) => html`<p class="line"><span>${label}</span><b>${value}</b></p>`;

export const receiptPage = ({ title, name, remarks, steps, net, facts }) => html`
  <style>
    body {
      font-size: 8pt;
    }
    h1,
    p {
      margin: 0;
    }
    h1 {
      font-size: 11pt;
    }
    header {
      text-align: center;
    }
    section {
      margin-top: 1.5mm;
      padding-top: 1.5mm;
      border-top: 1px dashed;
    }
    .line {
      display: flex;
      flex-wrap: wrap;
      column-gap: 2mm;
      break-inside: avoid;
    }
    .line b {
      margin-left: auto;
      text-align: right;
    }
    .net b {
      font-size: 13pt;
    }
    .net .line {
      align-items: baseline;
    }
  </style>
  <header>
    <p>${title}</p>
    <h1>${name}</h1>
    ${remarks.map((remark) => html`<p><b>${remark}</b></p>`)}
  </header>
  <section>${steps.map(row)}</section>
  <section class="net">${row(net)}</section>
  <section>${facts.map(row)}</section>
`;
