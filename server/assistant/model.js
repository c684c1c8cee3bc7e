// One call to an OpenAI-compatible chat endpoint. The operator names it, so it may be a private address.
import { Agent, request } from "undici";
import { ASSISTANT_LIMITS } from "../../rules/assistant.js";
import { Refusal } from "../http/refusal.js";

// A little under the app's wait, so that the app hears the reason.
const TIME_LIMIT_MS = ASSISTANT_LIMITS.waitMs - 1000;

export const unreadableAnswer = () =>
  new Refusal(
    502,
    "assistant_unreadable",
    "The AI model's answer could not be read. Try again",
  );

const modelFailed = (reason) =>
  new Refusal(
    502,
    "assistant_failed",
    `The AI model did not answer (${reason}). Try again, or check ASSISTANT_URL, ASSISTANT_MODEL and ASSISTANT_KEY`,
    { reason },
  );

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.name === "TimeoutError") {
    return new Refusal(
      504,
      "assistant_timeout",
      "The AI model took too long to answer. Try again",
    );
  }
  const isUnreadable =
    error instanceof SyntaxError ||
    error.code === "UND_ERR_RES_EXCEEDED_MAX_SIZE";
  return isUnreadable
    ? unreadableAnswer()
    : modelFailed(error.code ?? error.name);
}

/** The text that the model answers to `messages`. `format` is the `response_format` to ask for. */
export async function askModel(settings, messages, format) {
  const { assistantUrl, assistantModel, assistantKey } = settings;
  const dispatcher = new Agent({
    maxResponseSize: ASSISTANT_LIMITS.answerBytes,
  });
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  const post = (more) =>
    request(`${assistantUrl}/chat/completions`, {
      dispatcher,
      method: "POST",
      signal,
      headers: {
        "content-type": "application/json",
        ...(assistantKey && { authorization: `Bearer ${assistantKey}` }),
      },
      body: JSON.stringify({ model: assistantModel, messages, ...more }),
    });
  try {
    let response = await post({ response_format: format });
    // Some endpoints refuse a schema. The briefing describes the form too.
    if ([400, 422].includes(response.statusCode)) {
      await response.body.dump();
      response = await post();
    }
    const { statusCode, body } = response;
    if (statusCode !== 200) {
      await body.dump();
      throw modelFailed(`HTTP ${statusCode}`);
    }
    const choice = (await body.json())?.choices?.[0];
    const content = choice?.message?.content;
    const isCutOff = choice?.finish_reason === "length";
    if (typeof content !== "string" || isCutOff) throw unreadableAnswer();
    return content;
  } catch (error) {
    throw refusalFor(error);
  } finally {
    await dispatcher.destroy();
  }
}
