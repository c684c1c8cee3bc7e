import { parentPort } from "node:worker_threads";
import { readMessages } from "../../readers/messages/index.js";
import { prepare } from "../../readers/taught/choose.js";
import { readByLayouts, withLayouts } from "../../readers/taught/index.js";
import { learn } from "../../readers/taught/learn.js";

// Preparing a layout takes longer than reading a message, so the last task's are kept.
let preparedByParts = new Map();

function prepared(layouts) {
  const earlier = preparedByParts;
  preparedByParts = new Map();
  return layouts.map((layout) => {
    const ready = earlier.get(layout.parts) ?? prepare(layout.parts);
    preparedByParts.set(layout.parts, ready);
    return Object.assign(layout, ready);
  });
}

const TASKS = {
  async mail({ mail }) {
    // The mail parser loads slowly, and a text does without it.
    const { openMail } = await import("../../readers/messages/mail.js");
    return openMail(Buffer.from(mail));
  },
  read({ text, options, known }) {
    const messages = readMessages(text, options);
    if (!known) return messages;
    const layouts = prepared(known.layouts);
    const context = { ...options, roomCodes: known.roomCodes };
    return messages.flatMap((it) => withLayouts(it, layouts, context));
  },
  reread({ messages, options, known: { layouts, roomCodes } }) {
    const ready = prepared(layouts);
    return messages.map(({ sentOn, ...message }) =>
      readByLayouts(message, ready, { ...options, sentOn, roomCodes }),
    );
  },
  learn({ lesson, options, known: { layouts, roomCodes } }) {
    return learn(lesson, prepared(layouts), { ...options, roomCodes });
  },
};

parentPort.on("message", async (task) =>
  parentPort.postMessage(await TASKS[task.name](task)),
);
