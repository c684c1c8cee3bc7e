// How nights in doubt are told to the owner and to staff. The second argument is `useWords()`.

/** A message may come from a channel that it does not name. */
export const channelLabel = (
  { channelCode, channelName: ownName },
  { t, channelName },
) => (channelCode ? channelName(channelCode, ownName) : t("desk.someChannel"));

/** What came, and from which channel. */
export const doubtCause = (doubt, words) =>
  words.t(
    [doubt.reason, doubt.kind, "other"].map((it) => `desk.doubt.cause.${it}`),
    { channel: channelLabel(doubt, words) },
  );

export const doubtSentence = (doubt, words) =>
  `${words.format.stay(doubt.from, doubt.to)}\n${doubtCause(doubt, words)}`;
