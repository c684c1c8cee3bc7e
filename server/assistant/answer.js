import { fromToday, PRESET_PROMPTS } from "../../rules/assistant.js";
import { discountSchema } from "../../rules/discounts.js";
import { check, problemText } from "../../rules/problems.js";
import { brokenRule } from "../http/refusal.js";
import { briefingFor } from "./briefing.js";
import { gatherFigures } from "./figures.js";
import { withoutGuestDetails } from "./guestDetails.js";
import { askModel } from "./model.js";
import { readReply, REPLY_FORMAT } from "./reply.js";
import { workOutAnswer } from "./workedOut.js";

function presetWorded(prompt) {
  for (const [language, prompts] of Object.entries(PRESET_PROMPTS)) {
    for (const [preset, words] of Object.entries(prompts)) {
      if (words.toLowerCase() === prompt.toLowerCase()) {
        return { preset, language };
      }
    }
  }
  return { preset: null, language: "en" };
}

async function modelAnswer(app, property, figures, question) {
  const { prompt, preset, language } = question;
  const asked = preset
    ? PRESET_PROMPTS[language][preset]
    : await withoutGuestDetails(app.db, property.id, prompt);
  const content = await askModel(
    app.settings,
    [
      { role: "system", content: briefingFor(figures, language) },
      { role: "user", content: asked },
    ],
    REPLY_FORMAT,
  );
  return {
    ...readReply(content, { preset, currency: property.currency }),
    sentPrompt: preset || asked === prompt ? null : asked,
  };
}

/** A suggestion passes the form's rules, and starts switched off. A model knows no room or channel ids. */
function draftOf(suggestion, { rooms, today }) {
  const draft = { ...suggestion, roomIds: [], channelIds: [], active: false };
  const { value, problems } = check(discountSchema(rooms), draft);
  const coming = value && fromToday(value, today);
  if (coming) return coming;
  const [problem] = problems ?? [{ field: "endDate", problem: "in_the_past" }];
  throw brokenRule(
    "assistant_bad_discount",
    `The AI model suggested a discount that is not allowed (${problem.field}: ${problemText(problem)}). Nothing was saved. Try again`,
    { suggested: problem },
  );
}

export async function answerQuestion(app, property, asked) {
  const worded = presetWorded(asked.prompt);
  const question = {
    prompt: asked.prompt,
    preset: asked.preset ?? worded.preset,
    language: asked.language ?? worded.language,
  };
  const figures = await gatherFigures(app.db, property);
  const { suggestedDiscount, ...reply } = app.settings.assistantUrl
    ? await modelAnswer(app, property, figures, question)
    : workOutAnswer(figures, question);
  if (!suggestedDiscount) return reply;
  return { ...reply, suggestedDiscount: draftOf(suggestedDiscount, figures) };
}
