import { searchTermOf, searchTextOf } from "../../../rules/search.js";

const LEADING_WORDS = 3;

/** Gives `(memo) => text`: the memo from just before the place where `query` finds it, or nothing if it does not. */
export function memoMatcher(query) {
  const term = searchTermOf(query);
  const typed = new RegExp(term.replaceAll("_", "."), "u");
  const isFound = (memo) => typed.test(searchTextOf({ memo }));
  return (memo) => {
    if (!term || !memo || !isFound(memo)) return undefined;
    const words = memo.trim().split(/\s+/);
    // A match takes no more words than the term has letters.
    const upTo = (end) => words.slice(Math.max(0, end - term.length), end + 1);
    const end = words.findIndex((_, index) => isFound(upTo(index).join("")));
    const start = Math.max(
      0,
      end - LEADING_WORDS - query.split(" ").length + 1,
    );
    return (start > 0 ? "… " : "") + words.slice(start).join(" ");
  };
}
