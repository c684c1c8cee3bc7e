import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";

/** A chat endpoint on loopback. Call `says(content)`, or set `respond(response)` to misbehave. */
export async function startStandInModel(t) {
  const model = {
    requests: [],
    says(content) {
      const text =
        typeof content === "string" ? content : JSON.stringify(content);
      const message = { role: "assistant", content: text };
      model.respond = (response) =>
        response.end(JSON.stringify({ choices: [{ message }] }));
    },
  };
  const server = http.createServer(async (request, response) => {
    const { url, headers } = request;
    model.requests.push({ url, headers, body: await json(request) });
    model.respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  model.url = `http://127.0.0.1:${server.address().port}/v1`;
  return model;
}
