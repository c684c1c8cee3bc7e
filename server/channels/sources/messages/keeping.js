// Which messages are kept when nobody chose them. A phone or a mailbox brings everything.

/** Each of `messages` has its `channel`, and `channels` are the property's connected ones. */
export async function worthKeeping(db, channels, messages) {
  return messages.filter(({ likeness }) => likeness === "booking");
}
