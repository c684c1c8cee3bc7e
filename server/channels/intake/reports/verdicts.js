// What becomes of an entry that changes no stay. Placing functions return one of these, or nothing.
export const ignore = (reason) => ({ ignored: reason });

export const askOwner = (kind, details = {}, stays = []) => ({
  question: { kind, details, stayIds: stays.map(({ id }) => id) },
});

export const unreadable = (reason) => askOwner("unreadable", { reason });

export const hold = (reason, stays) => askOwner("held", { reason }, stays);

export const askForRoom = ({ roomCode }) =>
  askOwner("unmapped_room", { roomCode });
