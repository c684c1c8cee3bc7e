import { useState } from "react";
import { z } from "zod";
import { mappingSchema, newChannelSchema } from "../../../rules/channels.js";
import { useChannelWrites } from "../api/channels";
import { useForm } from "../form";
import { newId } from "../newId";
import { mayOfferNoLink } from "./links";

const connectSchema = newChannelSchema
  .required({ commissionPct: true })
  .extend({ mappings: z.record(z.string(), mappingSchema) });

/** A room whose link or code is left empty is not sold on the channel, unless the owner says that it has no link. */
function mappingsOf(way, typed, rooms) {
  const filled = rooms.flatMap(({ id: roomId, name }) => {
    const { feedUrl = "", externalRoomCode = "" } = typed[roomId] ?? {};
    const [text, mapping] =
      way === "calendar"
        ? [feedUrl, { externalRoomCode: name, feedUrl }]
        : [externalRoomCode, { externalRoomCode }];
    const isSold =
      text.trim() || (way === "calendar" && typed[roomId]?.isSoldWithoutLink);
    return isSold ? [[roomId, { roomId, ...mapping }]] : [];
  });
  return Object.fromEntries(filled);
}

/** Connects a channel and maps its rooms. `way` is "calendar", "message" or "feed". */
export function useConnectForm({ entry, rooms, onConnected }) {
  const { saveChannel } = useChannelWrites();
  const [id] = useState(newId);

  async function connect({ mappings: byRoom, ...details }) {
    const mappings = Object.values(byRoom);
    try {
      return await saveChannel(null, { ...details, id, mappings });
    } catch (error) {
      // The server names a mapping by its place in the list, and the form by its room.
      if (error.details?.field) {
        error.details.field = error.details.field.replace(
          /^mappings\.(\d+)/,
          (_, index) => `mappings.${mappings[index].roomId}`,
        );
      }
      throw error;
    }
  }

  return useForm({
    schema: connectSchema,
    defaultValues: {
      way: entry.routes.includes("calendar") ? "calendar" : "message",
      displayName: entry.code === "other" ? "" : undefined,
      externalAccount: "",
      commissionPct: entry.commissionPct,
      bookingFeed: { url: "", token: "" },
      mappings: Object.fromEntries(
        rooms.map((room) => [
          room.id,
          {
            externalRoomCode: room.name,
            feedUrl: "",
            isSoldWithoutLink: mayOfferNoLink(entry.code, room),
          },
        ]),
      ),
    },
    toInput: ({ way, mappings, bookingFeed, ...details }) => ({
      ...details,
      code: entry.code,
      bookingFeed: way === "feed" ? bookingFeed : null,
      mappings: mappingsOf(way, mappings, rooms),
    }),
    onSubmit: connect,
    onSaved: onConnected,
  });
}
