/** Markup in which no one's text can act as markup. */
export interface Html {
  markup: string;
}

type Part = Html | Html[] | string | false | undefined;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function markupOf(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (sign) => ENTITIES[sign] ?? sign);
  return Array.isArray(part) ? part.map(markupOf).join('') : part.markup;
}

/** A template in which every inserted string is text. */
export function html(template: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: template }, ...parts.map(markupOf)) };
}
