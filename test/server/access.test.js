// Walks every route in the OpenAPI document, so that a new one cannot be forgotten.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { on, openChannelDesk } from "../../standIns/channelDesk.js";
import { addOwner, clientOf } from "../../standIns/desk.js";

const OPEN = [
  "GET /health",
  "GET /openapi.json",
  "POST /auth/sign-up",
  "POST /auth/sign-in",
  "POST /auth/forgot-password",
  "POST /auth/reset-password",
  "GET /calendars/{token}.ics",
  "GET /forward/{token}",
  "POST /forward/{token}",
];

const STAFF = [
  "POST /auth/sign-out",
  "GET /auth/me",
  "POST /auth/password",
  "GET /properties/current",
  "GET /rooms",
  "POST /rooms/{id}/refresh",
  "GET /closures",
  "GET /reservations",
  "POST /reservations",
  "GET /reservations/{id}",
  "PATCH /reservations/{id}",
  "GET /reservations/{id}/move-choices",
  "POST /reservations/{id}/move",
  "POST /reservations/{id}/undo",
  "GET /quote",
  "GET /calendar",
  "GET /doubts",
  "GET /own-blocks",
  "GET /channels",
  "GET /catalogue",
  "POST /intake/messages",
  "GET /inbox",
  "POST /inbox/{id}/resolve",
  "GET /events",
  "GET /open-elsewhere",
  "GET /notices",
  "GET /notices/unseen",
  "POST /notices/seen",
  "GET /notices/preferences",
  "PUT /notices/preferences",
];

// One never ends, and the other would end the walk.
const NOT_WALKED_SIGNED_IN = ["GET /events", "POST /auth/sign-out"];

const MARK = "Marked";
const STAY = on("07-10/07-12");

/** A property with one of everything, each named with MARK, and one request for each route. */
async function furnish(t) {
  const desk = await openChannelDesk(t, { property: { name: MARK } });
  const room = await desk.addRoom({ name: MARK });
  const link = await desk.link("airbnb", room);
  const channelId = link.channel.id;
  await desk.patch(`/channels/${channelId}`, { commissionPct: 15.5 });
  const stay = await desk.book(room, STAY.checkIn, STAY.checkOut, {
    guestName: MARK,
  });
  await link.list([{ ...STAY, code: "HMAAAAAAA1" }]);
  await desk.report("airbnb", {
    kind: "unreadable",
    reason: "no_layout",
    text: "raw words",
  });
  const staff = await desk.addStaff();
  const discount = {
    name: MARK,
    kind: "permanent",
    valueType: "percent",
    value: 10,
  };
  const closure = { roomId: room.id, from: "2027-08-01", to: "2027-08-02" };
  await (await desk.link("booking", room)).list([on("09-01/09-03")]);
  const [blocked] = await desk.stays("from=2027-09-01");
  await desk.post(`/reservations/${blocked.id}/own-block`);
  const text = "[에어비앤비] 10/9부터 2박 손님 예약, 조회 48213";
  const { messages } = await desk.post("/intake/messages", { text });
  await desk.post(`/inbox/${messages[0].inboxId}/resolve`, {
    ...on("10-09/10-11", { action: "complete", roomId: room.id }),
  });
  const ids = {
    layouts: [(await desk.get("/layouts")).items[0].id],
    "own-blocks": [(await desk.get("/own-blocks")).items[0].id],
    rooms: [room.id],
    reservations: [stay.id],
    channels: [channelId],
    mappings: [link.mapping.id],
    closures: [(await desk.post("/closures", closure)).id],
    discounts: [(await desk.post("/discounts", discount)).id],
    staff: [(await desk.get("/staff")).items[1].id],
    inbox: [
      ...(await desk.inbox()).map(({ id }) => id),
      `close_by_hand:${channelId}`,
    ],
  };
  const dates = { ...STAY, from: STAY.checkIn, to: STAY.checkOut };
  const query = new URLSearchParams({
    ...dates,
    roomId: room.id,
    month: "2027-07",
    period: "day",
  });
  // Valid for every route that names a record, so that a refusal is about whose it is.
  const values = {
    ...dates,
    id: randomUUID(),
    roomId: room.id,
    channelId,
    otherId: stay.id,
    version: 1,
    source: "phone",
    guestName: "Walker",
    externalRoomCode: "W",
    date: "2027-07-11",
    role: "owner",
    action: "cancel",
    text: "hello",
  };

  const { paths } = await clientOf(desk.app).get("/openapi.json");
  const calls = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { requestBody }]) => {
      const fields =
        requestBody?.content["application/json"]?.schema.properties ?? {};
      const body = Object.entries(values).filter(([field]) => field in fields);
      return (path.includes("{id}") ? ids[path.split("/")[1]] : [""]).map(
        (id) => ({
          name: `${method.toUpperCase()} ${path}`,
          namesRecord:
            id !== "" ||
            "roomId" in fields ||
            "channelId" in fields ||
            path === "/quote",
          by: (client) =>
            client.send(
              method.toUpperCase(),
              `${path.replace("{id}", id)}?${query}`,
              method === "get" || method === "delete"
                ? undefined
                : Object.fromEntries(body),
            ),
        }),
      );
    }),
  );
  const walked = calls.filter(
    ({ name }) => !OPEN.includes(name) && !NOT_WALKED_SIGNED_IN.includes(name),
  );
  return { desk, staff, link, ids, calls, walked };
}

test("nobody gets past the open routes", async (t) => {
  const { desk, calls } = await furnish(t);
  assert.ok(calls.length > 70);
  for (const client of [clientOf(desk.app), clientOf(desk.app, "made-up")]) {
    for (const { name, by } of calls) {
      const { status } = await by(client);
      assert.equal(status === 401, !OPEN.includes(name), `${name}: ${status}`);
    }
  }
});

test("staff reach only the desk, and never see a commission, link or raw message", async (t) => {
  const { staff, link, ids, walked } = await furnish(t);
  const secrets = [link.calendar.url, link.mapping.exportUrl, "raw words"];
  for (const { name, by } of walked) {
    const { status, body } = await by(staff);
    if (!STAFF.includes(name)) {
      assert.deepEqual(
        [status, body.message],
        [403, "Owner access required"],
        name,
      );
    } else if (!name.includes("resolve")) {
      assert.notEqual(status, 403, name);
    }
    const text = JSON.stringify(body);
    assert.ok(!secrets.some((secret) => text.includes(secret)), name);
    assert.ok(name === "GET /catalogue" || !text.includes("commission"), name);
  }
  for (const id of ids.inbox) {
    const { status } = await staff.send("POST", `/inbox/${id}/resolve`, {
      action: "done",
    });
    assert.equal(status, id.startsWith("close_by_hand") ? 200 : 403);
  }
});

test("another property's owner finds nothing and changes nothing", async (t) => {
  const { desk, ids, walked } = await furnish(t);
  const lists = [
    "rooms",
    "reservations",
    "channels",
    "closures",
    "discounts",
    "staff",
    "inbox",
  ];
  const everything = () =>
    Promise.all(lists.map((list) => desk.get(`/${list}`)));
  const before = await everything();
  const neighbour = await addOwner(desk.app);
  const traces = [MARK, desk.property.id, ...Object.values(ids).flat()];

  for (const { name, namesRecord, by } of walked) {
    const { status, body } = await by(neighbour);
    if (namesRecord) assert.equal(status, 404, name);
    const text = JSON.stringify(body);
    assert.ok(!traces.some((trace) => text.includes(trace)), name);
  }
  const takenId = desk.bookingFor(
    await neighbour.addRoom(),
    STAY.checkIn,
    STAY.checkOut,
    { id: ids.reservations[0] },
  );
  assert.equal(
    (await neighbour.send("POST", "/reservations", takenId)).status,
    404,
  );
  assert.deepEqual(await everything(), before);
});

test("input past a limit, or that is no JSON, is refused with its cause", async (t) => {
  const desk = await openChannelDesk(t);
  const json = { "content-type": "application/json" };
  const refusals = [
    [
      "POST",
      "/rooms",
      JSON.stringify({ name: "x".repeat(LIMITS.bodyBytes) }),
      413,
      /larger/,
    ],
    ["POST", "/rooms", "{name:", 400, /JSON/],
    ["POST", "/rooms", "", 400, /body/],
    [
      "GET",
      "/calendar?from=2027-01-01&to=2029-01-01",
      undefined,
      400,
      /^to: .*400 nights/,
    ],
    ["GET", "/calendar?from=2027-01-01&to=soon", undefined, 400, /^to: /],
    ["GET", "/reservations?limit=501", undefined, 400, /^limit: /],
    ["GET", `/reservations?q=${"x".repeat(101)}`, undefined, 400, /^q: /],
    ["GET", "/reservations?from=9999-12-31", undefined, 400, /^from: /],
    ["GET", "/nothing", undefined, 404, /Not found/],
  ];
  for (const [method, url, payload, status, cause] of refusals) {
    const answer = await desk.send(method, url, payload, json);
    assert.equal(answer.status, status, url);
    assert.match(answer.body.message, cause);
  }
});

test("every answer has the browser's safety headers, a refusal too", async (t) => {
  const desk = await openChannelDesk(t);
  for (const client of [desk, clientOf(desk.app)]) {
    const { headers } = await client.send("GET", "/rooms");
    assert.equal(headers["x-content-type-options"], "nosniff");
    assert.match(headers["content-security-policy"], /script-src 'self'/);
    assert.doesNotMatch(headers["content-security-policy"], /upgrade-insecure/);
  }
});
