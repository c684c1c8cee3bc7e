import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { newReservationSchema } from "../../../rules/reservations.js";
import { ApiError } from "../api/client";
import { useChannelNames } from "../api/reservations";
import { useForm } from "../form";
import { newId } from "../newId";
import { createWrite, editWrite } from "../offline/overlay";
import { useNotSaved, useWriter } from "../offline/useWrites";
import { isOnline } from "../online";
import {
  amountWrite,
  changedFields,
  differences,
  editFormSchema,
  editInputOf,
  FORM_FIELDS,
  formValuesOf,
  isMoved,
  isRepriced,
  newInputOf,
  PLACE_FIELDS,
  startingValues,
  unitProblemOf,
  unitsOnPicking,
} from "./stayForm";
import { useOffer } from "./useOffer";

const WATCHED = [
  "source",
  ...PLACE_FIELDS,
  "unitNames",
  "adults",
  "children",
  "amountIsTyped",
];

/**
 * The reservation form's state. `stay` is the one being edited (it has an id) or a new one's
 * starting values; `retry` is the "Not saved" entry being put right.
 */
export function useStayForm({ stay, retry, onSaved }) {
  const { save, settle } = useWriter();
  const { data: channels } = useChannelNames();
  // One id for every try, so that a try whose reply was lost cannot double the booking.
  const [id] = useState(() => stay.id ?? retry?.id ?? newId());
  // The edit builds on what the operator has seen, never on a live update behind the form.
  const [seen, setSeen] = useState(stay.id ? stay : null);
  const [changedElsewhere, setChangedElsewhere] = useState(
    retry?.refusal.code === "changed_elsewhere"
      ? differences(retry.writes[0].stay, stay)
      : null,
  );
  // A waiting create may be refused while it is being edited.
  const notSaved = useNotSaved().find(
    (entry) => entry.id === id && (retry || entry.isNew),
  );
  const [wasRefused, setWasRefused] = useState(false);
  if (notSaved?.isNew && !wasRefused) setWasRefused(true);
  const editing = wasRefused ? null : seen;

  const form = useForm({
    schema: editing ? editFormSchema : newReservationSchema,
    defaultValues: startingValues(stay, retry),
    toInput: (values) =>
      editing ? editInputOf(values, editing) : { ...newInputOf(values), id },
    onSubmit: (fields, choice) => send(fields, choice),
    onSaved: (saved) =>
      onSaved(saved, { wasListed: !editing && saved.id !== id }),
  });
  const watched = useWatch({ control: form.control, name: WATCHED });
  const values = Object.fromEntries(
    WATCHED.map((field, index) => [field, watched[index]]),
  );
  const offer = useOffer(values, editing);
  const isDirect = values.source !== "channel";
  // A channel's new booking is sold already, so only a later move can be refused.
  const needsFreeNights = editing ? isMoved(values, editing) : isDirect;
  const needsPrice =
    isDirect && (!editing || isRepriced(values, editing, offer.room));

  const unitProblem = unitProblemOf(values, offer, editing);

  const { setValue, clearErrors, forgetFailure } = form;
  // A refusal is about one room and its nights, and ends once nothing is in the way.
  const isInTheWay = Boolean(offer.fullOn || offer.doubtOn);
  useEffect(() => {
    if (!isInTheWay) forgetFailure();
  }, [isInTheWay, forgetFailure]);

  const { roomId, units, checkIn, checkOut } = values;
  useEffect(() => {
    clearErrors("unitNames");
  }, [roomId, units, checkIn, checkOut, clearErrors]);

  /** Names belong to a room. Going back to the stay's own brings its names back. */
  function pickRoom(room) {
    if (room.id === roomId) return;
    const isOwn = room.id === editing?.roomId;
    setValue("unitNames", isOwn ? formValuesOf(editing).unitNames : []);
    setValue("units", unitsOnPicking(room, offer.units, editing));
    clearErrors("units");
  }

  const ownAmount = (needsPrice ? offer.price : editing)?.amount ?? null;
  useEffect(() => {
    if (!values.amountIsTyped) setValue("amount", ownAmount);
  }, [values.amountIsTyped, ownAmount, setValue]);

  function writeOf({ amount, ...fields }) {
    const priced = amountWrite(
      values.amountIsTyped ? amount : undefined,
      needsPrice && offer.price,
      editing,
    );
    const channel = channels?.find((it) => it.id === fields.channelId);
    const preview = {
      ...(channel && {
        channelCode: channel.code,
        channelName: channel.displayName,
      }),
      roomName: offer.room?.name ?? editing?.roomName,
      ...priced.preview,
    };
    const sent = { ...fields, ...priced.fields };
    if (!editing) return createWrite(sent, preview);
    const opened = formValuesOf(editing);
    for (const field of PLACE_FIELDS) {
      if (sent[field] === opened[field]) delete sent[field];
    }
    return Object.keys(sent).length > 0 && editWrite(editing, sent, preview);
  }

  /** Takes over what changed elsewhere, except in the fields that the operator changed too. */
  function rebase(current) {
    const kept = changedFields(form.getValues(), editing);
    const theirs = formValuesOf(current);
    const isOwnAmount = values.amountIsTyped && kept.includes("amount");
    for (const field of FORM_FIELDS) {
      if (!kept.includes(field)) setValue(field, theirs[field]);
    }
    // The names go with whichever room the form has now.
    if (kept.includes("roomId")) {
      setValue("unitNames", values.unitNames);
    } else if (current.roomId !== editing.roomId) {
      setValue("unitNames", theirs.unitNames);
    }
    if (!isOwnAmount) setValue("amountIsTyped", false);
    setChangedElsewhere(differences(editing, current));
    setSeen(current);
  }

  /** `choice` is `{ despiteDoubt: true }` only for the press that asks for it. */
  async function send(fields, choice) {
    setChangedElsewhere(null);
    if (!isOnline() && needsFreeNights && offer.fullOn) {
      throw new ApiError(422, { code: "room_full", date: offer.fullOn });
    }
    if (!isOnline() && needsFreeNights && offer.doubtOn && !choice) {
      throw new ApiError(422, { code: "room_in_doubt", date: offer.doubtOn });
    }
    if (unitProblem) {
      const { code, details } = unitProblem;
      throw new ApiError(422, { code, ...details, field: "unitNames" });
    }
    const write = writeOf({ ...fields, ...choice });
    let saved = editing;
    try {
      if (write) saved = await save(write);
    } catch (error) {
      if (error.details?.current) rebase(error.details.current);
      // The doubt may be newer than the last live event.
      if (error.code === "room_in_doubt") offer.refresh();
      if (error.details?.field === "unit") error.details.field = "unitNames";
      throw error;
    }
    return notSaved ? settle(notSaved, saved) : saved;
  }

  return {
    form,
    values,
    offer,
    editing,
    needsFreeNights,
    needsPrice,
    changedElsewhere,
    unitProblem,
    pickRoom,
  };
}
