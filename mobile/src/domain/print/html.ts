/** Markup that is safe to embed. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  // The formatter's line breaks and indentation would be repeated in every table cell.
  const parts = strings.map(
    (text, index) => text.replace(/\n\s*/g, '\n') + renderValue(values[index]),
  );
  return { markup: parts.join('') };
}
