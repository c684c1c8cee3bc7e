import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { holdsOf } from "../../../rules/availability.js";
import { useAction } from "../../lib/action";
import { doubtSentence } from "../../lib/desk/doubtWords";
import { isBlank, placeText, valueText } from "../../lib/desk/history";
import { guestLabel, placeLabel, sourceLabel } from "../../lib/desk/stayWords";
import { useStay } from "../../lib/desk/useStays";
import { useWords } from "../../lib/desk/useWords";
import { confirm, toast } from "../../lib/feedback";
import { errorText } from "../../lib/i18n";
import { useWriter } from "../../lib/offline/useWrites";
import Button from "../Button";
import Card from "../Card";
import Pill from "../Pill";
import MoveDialog from "../reservations/MoveDialog";
import Row from "../Row";
import Text from "../Text";

const IN_HEADING = [
  "guestName",
  "roomId",
  "units",
  "unit",
  "unitNames",
  "checkIn",
  "checkOut",
];

const ANYWAY = { move: "desk.moving.anyway", undo: "desk.undo.anyway" };

function stepText({ kind, fields, undoes }, words) {
  const { t, format } = words;
  if (kind === "undo") return t(`desk.undo.action.${undoes}`);
  if (fields.release) return t("desk.release.action");
  if (fields.status)
    return `${t("desk.field.status")}: ${t(`status.${fields.status}`)}`;
  return t(fields.from ? "desk.notSaved.moveFrom" : "desk.notSaved.move", {
    place: placeText(fields, words),
    date: fields.from && format.day(fields.from),
  });
}

function enteredFacts({ isNew, fields, steps, stay }, words) {
  const textOf = (field, value) =>
    field === "channelId"
      ? sourceLabel(stay, words)
      : valueText(field, value, words);
  const isNews = ([field, value]) =>
    !isNew || (!IN_HEADING.includes(field) && !isBlank(value) && value !== 0);
  const facts = [
    ...Object.entries(fields)
      .filter(isNews)
      .map(
        ([field, value]) =>
          `${words.t(`desk.field.${field}`)}: ${textOf(field, value)}`,
      ),
    ...steps.map((step) => stepText(step, words)),
  ];
  return facts.join(" · ") || words.t("desk.notSaved.nothingLeft");
}

/** The way to put `entry` right, as the key of its button's label; null if there is nothing to redo. */
function remedyOf({ isNew, fields, steps }) {
  if (isNew) return "rebook";
  if (Object.keys(fields).length > 0) return "review";
  if (steps.length === 0) return null;
  return steps[0].kind === "move" ? "moveAgain" : "applyAgain";
}

/** Writes that the server refused, with all that was entered, until they are redone or discarded. */
export default function NotSavedCard({ entry }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { settle, bookAnyway, discard } = useWriter();
  const { data: current } = useStay(entry.isNew ? null : entry.id);
  const [isMoving, setMoving] = useState(false);
  const guest = guestLabel(entry.stay, words);
  const remedy = remedyOf(entry);
  const [firstStep, ...laterSteps] = entry.steps;
  const isInDoubt = entry.refusal.code === "room_in_doubt";
  const isPossible = {
    applyAgain: Boolean(current),
    moveAgain: Boolean(current) && holdsOf([current]).length > 0,
  };

  const applyAgain = useAction(() => settle(entry, current));
  const bookOver = useAction(async () => {
    const state = await bookAnyway(entry);
    if (state === "refused") return;
    toast(t(state === "saved" ? "common.saved" : "desk.queued"));
  });
  const drop = useAction(async () => {
    const agreed = await confirm({
      title: t("desk.notSaved.discardTitle"),
      message: t("desk.notSaved.discardMessage", { guest }),
      confirmLabel: t("desk.notSaved.discard"),
      danger: true,
    });
    if (agreed) await discard(entry);
  });

  function redo() {
    if (remedy === "applyAgain") return applyAgain.run();
    if (remedy === "moveAgain") return setMoving(true);
    const params = { retry: entry.id };
    if (entry.isNew) navigation.navigate("NewReservation", params);
    else navigation.navigate("EditReservation", { id: entry.id, ...params });
  }

  return (
    <Card
      tone="danger"
      title={guest}
      // Where the guest still is, not where a refused move would have put them.
      subtitle={placeLabel(
        remedy === "moveAgain" && current ? current : entry.stay,
        words,
      )}
      right={<Pill tone="danger" label={t("desk.notSaved.label")} />}
    >
      <Text variant="label" tone="danger">
        {errorText(entry.refusal)}
      </Text>
      {isInDoubt &&
        entry.refusal.details.doubts.map((doubt, index) => (
          <Text key={index}>{doubtSentence(doubt, words)}</Text>
        ))}
      <Text variant="caption" selectable>
        {enteredFacts(entry, words)}
      </Text>
      <Row wrap>
        {remedy && (
          <Button
            label={t(`desk.notSaved.${remedy}`)}
            onPress={redo}
            loading={applyAgain.busy}
            disabled={isPossible[remedy] === false}
          />
        )}
        {isInDoubt && (
          <Button
            kind="secondary"
            label={t(ANYWAY[entry.writes[0].kind] ?? "desk.doubt.bookAnyway")}
            onPress={bookOver.run}
          />
        )}
        <Button
          kind="secondary"
          label={t("desk.notSaved.discard")}
          onPress={drop.run}
        />
      </Row>
      {isMoving && isPossible.moveAgain && (
        <MoveDialog
          stay={current}
          initial={{ from: current.checkIn, ...firstStep.fields }}
          onMoved={(saved) => settle({ ...entry, steps: laterSteps }, saved)}
          onClose={() => setMoving(false)}
        />
      )}
    </Card>
  );
}
