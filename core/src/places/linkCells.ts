import type {LinkKind} from '../terms/halls.ts';

const host = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+([/?]|$)/u;
/** With none of these, a word that has a dot in it may be a user name. */
const plainlyAddress =
  /^www\.|\/|\.(gr|ελ|com|net|org|eu|info|biz|club|cafe|bar|site|online|cy)$/i;
const userName = /^@?(\w[\w.]{2,49})$/;
/** A tick in the column, a phone number, or the words that stood for a link. */
const noUserName =
  /^(\d{1,12}|yes|nai|oxi|ochi|true|false|none|null|link|here|page|www\..*|(facebook|insta|instagram|fb)(\.com)?)$/i;

/** The addresses in a cell. People leave out the "https://", and give a social page by its user name alone. */
export function readLinks(kind: LinkKind, text: string): string[] {
  const name = userName.exec(text)?.[1];
  if (kind !== 'website' && name) {
    return [noUserName.test(name) ? text : `https://www.${kind}.com/${name}`];
  }
  return text
    .split(/[,;]?\s+/)
    .map(url =>
      host.test(url) && plainlyAddress.test(url) ? `https://${url}` : url,
    );
}
