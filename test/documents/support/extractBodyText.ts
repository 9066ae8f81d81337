/** Returns the text of the body of `html`, with each tag and sequence of white space as one space. */
export function extractBodyText(html: string): string {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<\/?bdi\s*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replaceAll('&#39;', "'")
    .replace(/\s+/g, ' ');
}
