import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { IMPORT_LIMITS, inMegabytes } from "../../../rules/imports.js";
import { sendFile } from "../api/imports";

const START = { file: null, answers: {} };

const TOO_LARGE = {
  code: "file_too_large",
  details: { limit: inMegabytes(IMPORT_LIMITS.fileBytes) },
};

const union = (earlier, later, key) => [
  ...new Map([...earlier, ...later].map((one) => [one[key], one])).values(),
];

/** The server drops answered questions. They are kept here, so that the owner can change an answer. */
const withEarlier = (questions, earlier = questions) => ({
  ...earlier,
  ...questions,
  statuses: union(earlier.statuses, questions.statuses, "word"),
  rooms: union(earlier.rooms, questions.rooms, "roomCode"),
});

/**
 * One file's way from picking through previews to its import. Each answer
 * previews again. It stays out of the query cache, which is written to disk
 * and must not hold a file's password.
 */
export function useImport() {
  const queries = useQueryClient();
  const [state, setState] = useState(START);
  const latest = useRef(0);

  async function send(step, { channelId, file, answers, asked }, options) {
    const call = ++latest.current;
    const settle = (news) =>
      call === latest.current &&
      setState((now) => ({ ...now, busy: null, ...news }));
    setState((now) => ({
      ...(now.file === file && now.channelId === channelId && now),
      channelId,
      file,
      answers,
      busy: step,
    }));
    if (file.size > IMPORT_LIMITS.fileBytes)
      return settle({ error: TOO_LARGE });
    try {
      const answer = await sendFile(channelId, file, {
        ...answers,
        ...options,
      });
      settle({
        [step]: answer,
        asked: withEarlier(answer.questions, asked),
        error: null,
      });
    } catch (error) {
      settle({ error, ...(step === "preview" && { preview: null }) });
    }
  }

  const preview = (changes) =>
    send("preview", { ...state, ...changes }, { preview: true });

  return {
    ...state,
    start: (channelId, file, answers = {}) =>
      preview({ channelId, file, answers, asked: undefined }),
    answer(answers) {
      const { password, encoding } = state.answers;
      // Other columns raise other questions.
      return answers.columns
        ? preview({
            answers: { password, encoding, ...answers },
            asked: undefined,
          })
        : preview({ answers: { ...state.answers, ...answers } });
    },
    async commit(options) {
      await send("result", state, options);
      queries.invalidateQueries();
    },
    reset() {
      latest.current++;
      setState(START);
    },
  };
}
