import { parentPort } from "node:worker_threads";
import { readMessages } from "../../readers/messages/index.js";

async function answer({ mail, text, options }) {
  if (!mail) return readMessages(text, options);
  // The mail parser loads slowly, and a text does without it.
  const { openMail } = await import("../../readers/messages/mail.js");
  return openMail(Buffer.from(mail));
}

parentPort.on("message", async (task) =>
  parentPort.postMessage(await answer(task)),
);
