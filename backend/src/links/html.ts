import escape from 'escape-html';

export interface Html {
  markup: string;
}

type Part = string | Html | Html[] | null | undefined | false;

function markupOf(part: Part): string {
  if (typeof part === 'string') {
    return escape(part);
  }
  return [part || []]
    .flat()
    .map(({markup}) => markup)
    .join('');
}

/** A template whose every string is escaped, so that what users wrote cannot become markup by oversight. */
export function html(fixed: TemplateStringsArray, ...parts: Part[]): Html {
  return {markup: String.raw({raw: fixed}, ...parts.map(markupOf))};
}
