import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { mappingSchema, newChannelSchema } from "../../../rules/channels.js";
import { useChannelWrites } from "../api/channels";
import { useForm } from "../form";
import { newId } from "../device/newId";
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

/** An "other" channel is the same one again if it has the same name. */
const findRemoved = (removed, { code }, name) =>
  removed.find(
    (it) =>
      it.code === code &&
      (code !== "other" || it.displayName === name.trim().normalize("NFC")),
  );

const startingTerms = (entry, kept) => ({
  externalAccount: kept?.externalAccount ?? "",
  commissionPct: kept?.commissionPct ?? entry.commissionPct,
});

/**
 * Connects a channel and maps its rooms. `way` is "calendar", "message" or "feed".
 * If it is among the `removed` channels, the form starts from the terms that it has `kept`.
 */
export function useConnectForm({ entry, rooms, removed, onConnected }) {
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

  const form = useForm({
    schema: connectSchema,
    defaultValues: {
      way: entry.routes.includes("calendar") ? "calendar" : "message",
      displayName: entry.code === "other" ? "" : undefined,
      ...startingTerms(entry, findRemoved(removed, entry, "")),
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

  const name = useWatch({ control: form.control, name: "displayName" });
  const kept = findRemoved(removed, entry, name);
  const restartTerms = useEffectEvent(() => {
    if (form.busy) return;
    const terms = Object.entries(startingTerms(entry, kept));
    for (const [field, defaultValue] of terms) {
      if (!form.getFieldState(field).isDirty)
        form.resetField(field, { defaultValue });
    }
  });
  // `kept` may be known only once the name is typed, or the cached list is refreshed.
  useEffect(() => restartTerms(), [kept]);

  return { form, kept };
}
