// Which folders mail is sorted into: all but sent mail, drafts, spam and trash.

const UNWATCHED_FLAGS = ["\\sent", "\\drafts", "\\junk", "\\trash"];
// These show mail that lies in other folders, sent mail among it.
const VIEW_FLAGS = ["\\all", "\\flagged", "\\important"];
// For providers that set no flags. Matched without spaces, in lower case.
const UNWATCHED_NAMES = [
  /^(sent(mail|messages|items|box)?|outbox|drafts?)$/,
  /^(spam|junk(e-?mail|mail)?|bulk(mail)?|trash|bin|deleted(messages|items)?)$/,
  /^(보낸|보낼|임시|스팸|정크|지운|삭제된)(메일|편지|보관)?함?$/,
  // Daum's 예약편지함 holds mail that is to be sent later. A plain 예약 is the owner's own folder.
  /^(휴지통|예약편지함)$/,
];

const hasFlag = ({ flags }, wanted) =>
  [...flags].some((flag) => wanted.includes(flag.toLowerCase()));

function isUnwatched(folder) {
  const name = folder.name.normalize("NFC").toLowerCase().replace(/\s/g, "");
  return (
    hasFlag(folder, UNWATCHED_FLAGS) ||
    UNWATCHED_FLAGS.includes(folder.specialUse?.toLowerCase()) ||
    UNWATCHED_NAMES.some((pattern) => pattern.test(name))
  );
}

/** The paths to watch beside INBOX, from the IMAP client's list of folders. */
export function sortedFolders(listed, { isGmail }) {
  const others = listed.filter(
    (it) => it.path !== "INBOX" && it.specialUse !== "\\Inbox",
  );
  // Gmail's All Mail has every label's mail and what filters archived, but no spam or trash.
  const allMail = isGmail && others.find((it) => hasFlag(it, ["\\all"]));
  if (allMail) return [allMail.path];

  // A folder that the owner deletes may move under Trash, so what is inside goes with its parent.
  const unwatched = others.filter(isUnwatched);
  const isInside = ({ path }, parent) =>
    path === parent.path || path.startsWith(parent.path + parent.delimiter);
  return others
    .filter((it) => !hasFlag(it, ["\\noselect", ...VIEW_FLAGS]))
    .filter((it) => !unwatched.some((parent) => isInside(it, parent)))
    .map(({ path }) => path);
}

export const listSortedFolders = async (client) =>
  sortedFolders(await client.list(), {
    isGmail: client.capabilities.has("X-GM-EXT-1"),
  });

/** Gmail shows what the owner wrote in All Mail and under labels. Mail to oneself is also in the inbox. */
export const isOutgoing = ({ labels = new Set() }) =>
  labels.has("\\Draft") || (labels.has("\\Sent") && !labels.has("\\Inbox"));
