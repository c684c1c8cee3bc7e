import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAction } from "../../lib/action";
import { doubtSentence } from "../../lib/stay/doubtWords";
import { isBlank, valueText } from "../../lib/stay/history";
import { guestLabel, placeLabel, sourceLabel } from "../../lib/stay/stayWords";
import { useStay } from "../../lib/stay/useStays";
import { useWords } from "../../lib/stay/useWords";
import { confirm, toast } from "../../lib/feedback";
import { errorText } from "../../lib/i18n";
import { planSteps } from "../../lib/offline/redo";
import {
  chooseSteps,
  stepText,
  whyBarred,
} from "../../lib/offline/redoQuestion";
import { useWriter } from "../../lib/offline/useWrites";
import Button from "../Button";
import Card from "../Card";
import Pill from "../Pill";
import MoveDialog from "../moves/MoveDialog";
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

/** The way to put an entry right, as the key of its button's label; null if there is nothing to redo. */
function remedyOf({ fields }, isUnlisted, stepsLeft) {
  if (isUnlisted) return "rebook";
  if (Object.keys(fields).length > 0) return "review";
  if (stepsLeft.length === 0) return null;
  return stepsLeft[0].kind === "move" ? "moveAgain" : "applyAgain";
}

const OUTCOMES = {
  saved: ["common.saved", "success"],
  waiting: ["desk.queued", "success"],
  refused: ["desk.notSaved.refusedAgain", "danger"],
};

/** Writes that the server refused, with all that was entered, until they are redone or discarded. */
export default function NotSavedCard({ entry }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { settle, bookAnyway, discard } = useWriter();
  const { data: current, error } = useStay(entry.isNew ? null : entry.id);
  // The steps that wait for the move dialog, starting with the move.
  const [moving, setMoving] = useState(null);
  const guest = guestLabel(entry.stay, words);
  const isGone = error?.code === "not_found";
  const { left, barred } = current
    ? planSteps(entry, current, words.today)
    : { left: entry.steps, barred: [] };
  const remedy = remedyOf(entry, entry.isNew || isGone, left);
  const opensForm = ["rebook", "review"].includes(remedy);
  const isInDoubt = entry.refusal.code === "room_in_doubt";
  const isUndoBlocked =
    remedy === "applyAgain" && entry.refusal.code === "room_full";
  const isDone = !remedy && entry.steps.length > 0 && barred.length === 0;

  function announce(outcome) {
    const [key, tone] = OUTCOMES[outcome];
    toast(t(key), { tone });
  }

  const applyAgain = useAction(async () => {
    // If the stay is unchanged, the move dialog is the only question needed.
    const isAsSeen =
      remedy === "moveAgain" && current.version === entry.seen.version;
    const steps = isAsSeen
      ? left
      : await chooseSteps(entry, { current }, words);
    if (!steps) return;
    if (remedy === "moveAgain") return setMoving(steps);
    announce((await settle(entry, current, steps)).outcome);
  });
  const bookOver = useAction(async () => announce(await bookAnyway(entry)));
  const drop = useAction(async () => {
    const agreed = await confirm({
      title: t("desk.notSaved.discardTitle"),
      message: t("desk.notSaved.discardMessage", { guest }),
      confirmLabel: t("desk.notSaved.discard"),
      danger: true,
    });
    if (agreed) await discard(entry);
  });

  function openForm() {
    const params = { retry: entry.id };
    if (remedy === "rebook") navigation.navigate("NewReservation", params);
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
        {isGone ? t("desk.notSaved.gone") : errorText(entry.refusal)}
      </Text>
      {isInDoubt &&
        entry.refusal.details.doubts.map((doubt, index) => (
          <Text key={index}>{doubtSentence(doubt, words)}</Text>
        ))}
      <Text variant="caption" selectable>
        {enteredFacts(entry, words)}
      </Text>
      {!remedy && barred.length > 0 && (
        <Text>
          {t("desk.notSaved.barred", { reason: whyBarred(barred[0], words) })}
        </Text>
      )}
      {isUndoBlocked && <Text>{t("desk.notSaved.freeFirst")}</Text>}
      {isDone && <Text>{t("desk.notSaved.doneElsewhere")}</Text>}
      <Row wrap>
        {remedy && (
          <Button
            label={t(`desk.notSaved.${remedy}`)}
            onPress={opensForm ? openForm : applyAgain.run}
            loading={applyAgain.busy}
            disabled={!opensForm && !current}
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
      {moving && remedy === "moveAgain" && (
        <MoveDialog
          stay={current}
          initial={{ from: current.checkIn, ...moving[0].fields }}
          onMoved={(saved) => settle(entry, saved, moving.slice(1))}
          onClose={() => setMoving(null)}
        />
      )}
    </Card>
  );
}
