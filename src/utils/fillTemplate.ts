export interface TextPart {
  text: string;
  /** The placeholder that `text` replaces, or `null` for the template's own words. */
  placeholder: string | null;
}

/** Replaces each `{{name}}` in `template`. Unlike `Trans`, it never parses a value as markup. */
export function fillTemplate(template: string, values: Record<string, string>): TextPart[] {
  // With a capture group, split puts the placeholder names at the odd indexes.
  return template
    .split(/\{\{(\w+)\}\}/)
    .map((part, index) =>
      index % 2 ? { text: values[part], placeholder: part } : { text: part, placeholder: null },
    );
}

export function joinTextParts(parts: TextPart[]): string {
  return parts.map(part => part.text).join('');
}
