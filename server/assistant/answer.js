import { PRESET_PROMPTS } from "../../rules/assistant.js";
import { discountSchema } from "../../rules/discounts.js";
import { check, problemText } from "../../rules/problems.js";
import { brokenRule } from "../http/refusal.js";
import { briefingFor } from "./briefing.js";
import { gatherFigures } from "./figures.js";
import { withoutGuestDetails } from "./guestDetails.js";
import { askModel } from "./model.js";
import { readReply } from "./reply.js";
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
  const content = await askModel(app.settings, [
    { role: "system", content: briefingFor(figures, language) },
    { role: "user", content: asked },
  ]);
  return readReply(content, { preset, currency: property.currency });
}

/** A suggestion passes the form's rules, and starts switched off. A model knows no room or channel ids. */
function draftOf(suggestion, rooms) {
  const draft = { ...suggestion, roomIds: [], channelIds: [], active: false };
  const { value, problems } = check(discountSchema(rooms), draft);
  if (!problems) return value;
  const [problem] = problems;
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
  const { answer, suggestedDiscount } = app.settings.assistantUrl
    ? await modelAnswer(app, property, figures, question)
    : workOutAnswer(figures, question);
  if (!suggestedDiscount) return { answer };
  return {
    answer,
    suggestedDiscount: draftOf(suggestedDiscount, figures.rooms),
  };
}
