import { html } from './html';

/**
 * The page has no fixed size, and widths fit A4, which is narrower than Letter. Lines and markers
 * are borders, since printers omit backgrounds by default. No meaning depends on colour.
 */
export const PRINT_STYLES = html`<style>
  @page {
    margin: 13mm 12mm 15mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: #000;
    background: #fff;
    font:
      10pt/1.3 -apple-system,
      'Segoe UI',
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  @media screen {
    body {
      width: 210mm;
      margin: 0 auto;
      padding: 12mm;
    }
  }
  h1 {
    font-size: 26pt;
    line-height: 1.1;
    letter-spacing: -0.02em;
  }
  h2 {
    font-size: 15pt;
    line-height: 1.15;
    letter-spacing: -0.01em;
  }
  header {
    padding-bottom: 4mm;
    border-bottom: 1mm solid #000;
  }
  header > p {
    margin-top: 2mm;
    white-space: pre-line;
  }
  .heading {
    display: flex;
    align-items: center;
    gap: 4mm;
  }
  .direction {
    font-size: 12pt;
    font-weight: 400;
  }
  .badge {
    flex: none;
    min-width: 13mm;
    padding: 2mm;
    border: 1.2mm solid var(--route);
    border-radius: 3.5mm;
    font-size: 15pt;
    font-weight: 800;
    line-height: 6.6mm;
    text-align: center;
  }
  header .badge {
    min-width: 18mm;
    font-size: 22pt;
    line-height: 11.6mm;
  }
  .note {
    margin-top: 2mm;
    font-size: 9pt;
    font-weight: 400;
  }
  footer {
    margin-top: 5mm;
    padding-top: 2mm;
    border-top: 0.2mm solid #000;
    font-size: 8.5pt;
    break-before: avoid;
    break-inside: avoid;
  }
  table {
    width: 100%;
    margin-top: 6mm;
    border-collapse: collapse;
    table-layout: fixed;
  }
  table.short,
  tr {
    break-inside: avoid;
  }
  th {
    text-align: left;
  }
  sup {
    font-size: 7pt;
    font-weight: 700;
    line-height: 0;
  }

  .caption th {
    padding-bottom: 1.5mm;
  }
  .caption div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 5mm;
  }
  .caption h2 {
    flex: none;
  }
  .caption span {
    font-size: 9pt;
    font-weight: 400;
    text-align: right;
  }
  .labels th {
    padding: 1mm 0;
    border-block: 0.4mm solid #000;
    font-size: 8.5pt;
  }
  .trips .labels th + th,
  .trips td {
    border-left: 0.15mm solid #999;
    text-align: center;
  }
  .trips .unused + .unused {
    border-left: none;
  }
  .trips .labels small {
    display: block;
    font-size: 7.5pt;
    line-height: 1.15;
  }
  .trips td {
    font-size: 9.5pt;
    white-space: nowrap;
  }
  .trips td small {
    font-size: 6.5pt;
  }
  .trips.few td {
    font-size: 13pt;
  }
  .trips.few .stop {
    padding-block: 1.8mm;
    font-size: 12pt;
  }
  .trips tbody tr:nth-child(even) {
    background: #efefef;
  }
  .trips tbody tr:first-child > *,
  .trips tbody tr:last-child > * {
    font-weight: 700;
  }
  .trips tbody tr:last-child > * {
    border-bottom: 0.4mm solid #000;
  }

  .stop {
    position: relative;
    padding: 0.7mm 1mm 0.7mm 7mm;
    font-size: 9pt;
    font-weight: 400;
    line-height: 1.2;
  }
  .stop::before {
    content: '';
    position: absolute;
    top: -0.1mm;
    bottom: -0.1mm;
    left: 2.4mm;
    border-left: 1.2mm solid var(--route);
  }
  .stop::after {
    content: '';
    position: absolute;
    top: calc(50% - 1.4mm);
    left: 1.6mm;
    box-sizing: border-box;
    width: 2.8mm;
    height: 2.8mm;
    border: 0.5mm solid #000;
    border-radius: 50%;
    background: #fff;
  }
  .stop.first::before {
    top: 50%;
  }
  .stop.last::before {
    bottom: 50%;
  }
  .stop.first::after,
  .stop.last::after {
    border-width: 1.4mm;
  }
</style>`;
