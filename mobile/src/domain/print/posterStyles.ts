import { html } from './html';

/** Extends `PRINT_STYLES` for a stop poster. */
export const POSTER_STYLES = html`<style>
  .poster h1 {
    font-size: 34pt;
  }
  .service + .service {
    margin-top: 7mm;
  }
  .service,
  .service-heading {
    break-inside: avoid;
  }
  .service-heading {
    padding-top: 5mm;
    break-after: avoid;
  }
  .line {
    margin-top: 3mm;
    list-style: none;
  }
  .line .stop {
    display: flex;
    justify-content: space-between;
    gap: 2mm;
    padding-block: 0.5mm;
    break-inside: avoid;
  }
  .line .first,
  .line .last {
    font-weight: 700;
  }
  .line bdi {
    text-align: left;
  }
  .line span {
    flex: none;
    font-weight: 400;
  }
  .hours {
    margin-top: 3mm;
  }
  .hours .labels th {
    padding-inline: 2mm;
    font-size: 11pt;
  }
  .hours tbody th,
  .hours td {
    padding: 0.6mm 2mm;
    border-bottom: 0.15mm solid #999;
    font-size: 12pt;
    vertical-align: top;
  }
  .hours tbody th {
    background: #efefef;
    white-space: nowrap;
  }
  .hours :is(th, td) + :is(th, td) {
    border-left: 0.3mm solid #000;
  }
  .hours td span {
    display: inline-block;
    min-width: 7mm;
    padding-right: 1.5mm;
    white-space: nowrap;
  }
  .hours.few td {
    padding-block: 2mm;
    font-size: 14pt;
    font-weight: 700;
  }
  .hours.few td span {
    padding-right: 4mm;
  }
  .hours.few sup {
    font-size: 9pt;
  }
  .below .line {
    column-count: 3;
    column-gap: 5mm;
  }
  .beside {
    display: flex;
    align-items: flex-start;
    gap: 6mm;
  }
  .beside .times {
    flex: 1;
  }
  .beside .line {
    flex: 0 0 54mm;
  }
  .beside .stop {
    padding-block: 1mm;
    font-size: 10pt;
  }
  .beside .hours .labels th {
    font-size: 10pt;
  }
  .here {
    max-width: 54mm;
    margin-left: auto;
    font-size: 9pt;
    text-align: right;
  }
  .service:first-of-type .here {
    display: none;
  }
  .large .hours.few td {
    font-size: 26pt;
  }
  .large .hours.few sup,
  .large .note {
    font-size: 12pt;
  }
  .large h2 {
    font-size: 20pt;
  }
</style>`;
