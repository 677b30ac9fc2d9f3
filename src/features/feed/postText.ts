/** A post's first line is its title. The body is empty for a post of one line. */
export function splitPostText(text: string): { title: string; body: string } {
  const [title = '', ...bodyLines] = text.split('\n');
  return { title, body: bodyLines.join('\n').trim() };
}
