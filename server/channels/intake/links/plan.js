// What a poll should do, gathered without touching anything.
import { differences } from "../../../reservations/write.js";
import { fingerprint } from "../fingerprint.js";
import { remembering } from "../stays.js";

/** A stay that `link` reported. */
export const linkedStay = (link, fields, facts) => ({
  source: "channel",
  channelId: link.channelId,
  roomId: link.roomId,
  soldRoomId: link.roomId,
  mappingId: link.id,
  ...fields,
  intake: remembering({}, facts),
});

// Nights that pass to a real booking's record are no news to the owner.
const optionsFor = (code) => ({
  note: { code },
  notify: code !== "taken_over",
});

export class Plan {
  #updates = new Map();
  creates = [];
  /** Every question that applies now. One that is left out is withdrawn. */
  questions = [];
  memory = {};

  constructor(link, dismissed = []) {
    this.link = link;
    this.dismissedBefore = dismissed;
    this.dismissed = [];
  }

  create(fields, options) {
    this.creates.push({ fields, options });
  }

  /** `facts` go into the stay's intake memory; `note` explains the history row. */
  update(stay, { facts, note, ...fields }) {
    const earlier = this.#updates.get(stay.id);
    const intake = remembering((earlier?.fields ?? stay).intake, facts);
    this.#updates.set(stay.id, {
      stay,
      fields: { ...earlier?.fields, ...fields, intake },
      options: note ? optionsFor(note) : (earlier?.options ?? {}),
    });
  }

  get updates() {
    return [...this.#updates.values()].filter(
      ({ stay, fields }) => differences(stay, fields).length > 0,
    );
  }

  /** `about` tells this question from the link's others, and stays the same between polls. */
  ask(kind, about, { details = {}, stays = [], ...content }) {
    const { link } = this;
    const id = fingerprint(link.id, kind, about);
    if (this.dismissedBefore.includes(id)) {
      this.dismissed.push(id);
    } else if (!this.questions.some((question) => question.id === id)) {
      this.questions.push({
        id,
        kind,
        channelId: link.channelId,
        mappingId: link.id,
        roomId: link.roomId,
        details,
        stayIds: stays.map((stay) => stay.id),
        ...content,
      });
    }
  }
}
