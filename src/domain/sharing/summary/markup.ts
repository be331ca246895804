/** Text that is already safe to place in a document. Only `createMarkup` creates it. */
export interface Markup {
  source: string;
}

/** `null` and `false` render nothing. */
export type Content = Markup | string | number | null | false | Content[];

function renderContent(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that user text can never become markup. */
export function createMarkup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + renderContent(contents[index - 1]) + literal) };
}
