// A server process on its own data folder, with an owner, a room and an open booking feed.
import { addOwner, clientOf } from "../../standIns/desk.js";
import { startServerProcess, temporaryFolder } from "./serverProcess.js";
import { startStandInChannel } from "../../standIns/standInChannel.js";

export const setupTokenOf = (server) => /token=(\S+)/.exec(server.output())[1];

export async function everyStay(client) {
  const stays = [];
  let cursor = "";
  do {
    const page = await client.get(`/reservations?cursor=${cursor}`);
    stays.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return stays;
}

export async function install(t, options) {
  const dataDir = temporaryFolder(t);
  const server = await startServerProcess(t, dataDir, options);
  const owner = await addOwner(server, {
    email: "owner@example.com",
    token: setupTokenOf(server),
  });
  const room = await owner.addRoom({ units: 200 });
  const standIn = await startStandInChannel(t);
  const feed = standIn.addFeed({ pageSize: 5 });
  const channel = await owner.post("/channels", {
    code: "ddnayo",
    externalAccount: "A1",
    bookingFeed: { url: feed.url, token: "feed-token-1234" },
  });
  return {
    dataDir,
    server,
    owner,
    room,
    standIn,
    feed,
    syncUrl: `/channels/${channel.id}/sync?wait=true`,
    async startAgain(folder = dataDir, again) {
      const next = await startServerProcess(t, folder, again);
      return { server: next, client: clientOf(next, owner.token) };
    },
  };
}
