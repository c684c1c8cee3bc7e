import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { isRepriced } from "../../../rules/pricing.js";
import {
  newReservationSchema,
  PLACE_FIELDS,
} from "../../../rules/reservations.js";
import { useChannelNames } from "../api/reservations";
import { fetchStay } from "../api/stayRecord";
import { CALLED_OFF, useForm } from "../form";
import { newId } from "../device/newId";
import { editWith } from "../offline/notSaved";
import { createWrite, editWrite } from "../offline/overlay";
import { chooseSteps } from "../offline/redoQuestion";
import { useNotSaved, useWriter } from "../offline/useWrites";
import { isOnline } from "../offline/online";
import { editBetween, mergeEdit } from "../clashes/mergeEdit";
import {
  amountWrite,
  editFormSchema,
  editInputOf,
  formValuesOf,
  isMoved,
  newInputOf,
  unitProblemOf,
  unitsOnPicking,
} from "./stayForm";
import { explained, obstacleTo, PLACE_REFUSALS, refusal } from "./stayRefusals";
import { useOffer } from "./useOffer";

const WATCHED = [
  "source",
  ...PLACE_FIELDS,
  "unitNames",
  "adults",
  "children",
  "amountIsTyped",
];

/** The form's first `values`, and for a retried edit what `mergeEdit` makes of it. */
function startOf(stay, retry) {
  if (!retry) return { values: formValuesOf(stay) };
  if (stay.id) return mergeEdit(retry.seen, retry.edit, stay);
  // A stay that the server has lost is booked again at the amount that it had.
  const amountIsTyped = !retry.isNew && retry.stay.amount !== null;
  const { amount } = retry.stay;
  const values = formValuesOf({ ...retry.seen, amount });
  return { values: { ...values, amountIsTyped, ...retry.edit } };
}

const hasNews = ({ changes = {}, locked = [] }) =>
  Object.keys(changes).length + locked.length > 0;

/**
 * The reservation form's state. `stay` is the one being edited (it has an id) or a new one's
 * starting values; `retry` is the "Not saved" entry being put right.
 */
export function useStayForm({ stay, retry, onSaved }, words) {
  const { save, entryOf, settle } = useWriter();
  const { data: channels } = useChannelNames();
  // One id for every try, so that a try whose reply was lost cannot double the booking.
  const [id] = useState(() => stay.id ?? retry?.id ?? newId());
  // The edit builds on what the operator has seen, never on a live update behind the form.
  const [seen, setSeen] = useState(stay.id ? stay : null);
  const [start] = useState(() => startOf(stay, retry));
  const [elsewhere, setElsewhere] = useState(hasNews(start) ? start : null);
  const [isRetry, setIsRetry] = useState(Boolean(retry));
  // A waiting create may be refused while it is being edited.
  const notSaved = useNotSaved().find(
    (entry) => entry.id === id && (isRetry || entry.isNew),
  );
  const [wasRefused, setWasRefused] = useState(false);
  if (notSaved?.isNew && !wasRefused) setWasRefused(true);
  const editing = wasRefused ? null : seen;

  const form = useForm({
    schema: editing ? editFormSchema : newReservationSchema,
    defaultValues: start.values,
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
  // A channel's new booking is already sold, so it needs no free nights. Moving it later does.
  const needsFreeNights = editing ? isMoved(values, editing) : isDirect;
  const needsPrice = editing
    ? isRepriced({ units: 1, ...editing }, values, offer.room)
    : isDirect;

  const unitProblem = unitProblemOf(values, offer, editing);

  const { setValue, clearErrors, forgetFailure } = form;
  const forgetPlaceRefusal = useEffectEvent(() => {
    if (PLACE_REFUSALS.includes(form.failure?.code)) forgetFailure();
  });
  const isInTheWay = Boolean(offer.fullOn || offer.doubtOn);
  useEffect(() => {
    if (!isInTheWay) forgetPlaceRefusal();
  }, [isInTheWay]);

  const { roomId, units, checkIn, checkOut } = values;
  useEffect(() => {
    forgetPlaceRefusal();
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

  function takeValues({ amount, ...taken }) {
    // An amount that was not typed follows the price.
    const all = taken.amountIsTyped ? { ...taken, amount } : taken;
    for (const [field, value] of Object.entries(all)) {
      setValue(field, value, { shouldDirty: true });
    }
    clearErrors(Object.keys(all));
  }

  // Its create was refused, so the form is a new booking again: with the typed amount, and without its steps' payments.
  const startAnew = useEffectEvent(() => {
    const edit = editWith(notSaved, editBetween(seen, form.getValues()));
    takeValues({ ...formValuesOf(notSaved.seen), ...edit });
  });
  const isRefusedMeanwhile = wasRefused && Boolean(seen);
  useEffect(() => {
    if (isRefusedMeanwhile) startAnew();
  }, [isRefusedMeanwhile]);

  /** Carries the operator's changes over to `current`, and with them those of the refused `earlier` that they built on. */
  function rebase(current, earlier) {
    const own = editBetween(editing, form.getValues());
    const edit = earlier ? editWith(earlier, own) : own;
    const merged = mergeEdit(earlier?.seen ?? editing, edit, current);
    takeValues(merged.values);
    for (const { part } of merged.clashes) setValue(`picks.${part}`, null);
    setElsewhere(hasNews(merged) ? merged : null);
    setSeen(current);
    if (earlier) setIsRetry(true);
    // The stay's agreed prices may have changed, so price it again.
    offer.refresh();
    return hasNews(merged);
  }

  /** Acts on a refusal so that the next try can go otherwise, and gives it as the form tells it. */
  async function learnFrom(error) {
    const { code, details } = error;
    const earlier = editing && entryOf(editing.lastWriteId);
    // A channel may lock a field without making a new version.
    if (earlier || details?.current || code === "set_by_channel") {
      const current = (!earlier && details.current) || (await fetchStay(id));
      if (rebase(current, earlier)) return refusal("changed_elsewhere");
      return refusal(earlier ? "earlier_refused" : "save_again");
    }
    // The doubt may be newer than the last live event.
    if (code === "room_in_doubt") offer.refresh();
    const channelId = form.getValues("channelId");
    return explained(error, {
      hasRoom: Boolean(offer.room),
      hasChannel:
        editing || isDirect || channels?.some((it) => it.id === channelId),
    });
  }

  /** `choice` is `{ despiteDoubt: true }` only for the press that asks for it. */
  async function send(fields, choice) {
    const { fullOn, doubtOn } = !isOnline() && needsFreeNights ? offer : {};
    const obstacle = obstacleTo(form.getValues(), {
      clashes: elsewhere?.clashes,
      fullOn,
      doubtOn: !choice && doubtOn,
      unitProblem,
    });
    if (obstacle) throw obstacle;
    const steps = notSaved
      ? await chooseSteps(notSaved, { current: editing, edit: fields }, words)
      : [];
    if (!steps) throw CALLED_OFF;
    const write = writeOf({ ...fields, ...choice });
    let saved = editing;
    try {
      if (write) saved = await save(write);
    } catch (error) {
      throw await learnFrom(error);
    }
    return notSaved ? (await settle(notSaved, saved, steps)).stay : saved;
  }

  return {
    form,
    values,
    offer,
    editing,
    needsFreeNights,
    needsPrice,
    elsewhere,
    unitProblem,
    pickRoom,
    takeValues,
  };
}
