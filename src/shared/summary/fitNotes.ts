/** The characters that all notes share, so that the summary still prints on two pages. */
const ROOM = 1600;
/** A new line takes as much paper as this many characters. */
const NEW_LINE = 80;

const sizeOf = (character: string) => (character === '\n' ? NEW_LINE : 1);

/** Short notes stay whole, and the long ones share what is left. */
export function fitNotes(notes: string[]): { text: string; cut: boolean }[] {
  const all = notes.map((note) => Array.from(note.trim()));
  const sizes = all.map((note) => note.reduce((sum, character) => sum + sizeOf(character), 0));
  const fairShare = [...sizes]
    .sort((a, b) => a - b)
    .reduce(
      ({ left, share }, size, index) => {
        const even = left / (sizes.length - index);
        return { left: left - Math.min(size, even), share: Math.max(share, even) };
      },
      { left: ROOM, share: 0 },
    ).share;

  return all.map((note) => {
    let room = fairShare;
    const kept = note.filter((character) => (room -= sizeOf(character)) >= 0);
    const cut = kept.length < note.length;
    return { text: cut ? `${kept.join('').trimEnd()}…` : kept.join(''), cut };
  });
}
