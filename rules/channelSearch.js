import { disassemble, getChoseong } from "es-hangul";

const compact = (text) =>
  text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

// Letter by letter, so that a syllable still being typed already matches.
const spellingsOf = ({ code, name, nameKo, aliases }) =>
  [code, name, nameKo, ...aliases]
    .map(compact)
    .flatMap((word) => [disassemble(word), getChoseong(word)]);

/** Catalogue entries by name, alias or initial consonants (ㅇㄴㅈ); those that begin with `query` first. */
export function searchChannels(entries, query) {
  const term = disassemble(compact(query));
  const beginning = [];
  const within = [];
  for (const entry of entries) {
    const spellings = spellingsOf(entry);
    if (spellings.some((it) => it.startsWith(term))) beginning.push(entry);
    else if (spellings.some((it) => it.includes(term))) within.push(entry);
  }
  return [...beginning, ...within];
}
