/** Markup that is safe to send. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly HtmlValue[] | false | null | undefined;

function toMarkup(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every value except `Html`. Attribute values must be quoted. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.map((part, index) => part + toMarkup(values[index])).join('') };
}
