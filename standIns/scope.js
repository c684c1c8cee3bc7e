import { mock } from "node:test";

/** Gives a script the part of a test's context that the helpers here use, and cleans up after it. */
export async function withScope(work) {
  const cleanUps = [];
  try {
    return await work({ after: (cleanUp) => cleanUps.push(cleanUp), mock });
  } finally {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
    mock.timers.reset();
  }
}
