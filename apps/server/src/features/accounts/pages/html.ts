import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export interface Html {
  markup: string;
}

type Part = Html | Html[] | string | false | undefined;

function markupOf(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return escapeHtml(part);
  return Array.isArray(part) ? part.map(markupOf).join('') : part.markup;
}

/** A template in which every inserted string is text. */
export function html(template: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: template }, ...parts.map(markupOf)) };
}
