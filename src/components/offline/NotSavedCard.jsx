import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../lib/action";
import { doubtSentence } from "../../lib/desk/doubtWords";
import { isBlank, valueText } from "../../lib/desk/history";
import { guestLabel, placeLabel, sourceLabel } from "../../lib/desk/stayWords";
import { useStay } from "../../lib/desk/useStays";
import { useWords } from "../../lib/desk/useWords";
import { confirm, toast } from "../../lib/feedback";
import { errorText } from "../../lib/i18n";
import { useWriter } from "../../lib/offline/useWrites";
import Button from "../Button";
import Card from "../Card";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";

const IN_HEADING = ["guestName", "roomId", "checkIn", "checkOut"];

function enteredFacts({ isNew, fields, statuses, stay }, words) {
  const textOf = (field, value) =>
    field === "channelId"
      ? sourceLabel(stay, words)
      : valueText(field, value, words);
  const isNews = ([field, value]) =>
    !isNew || (!IN_HEADING.includes(field) && !isBlank(value) && value !== 0);
  return [
    ...Object.entries(fields).filter(isNews),
    ...statuses.map((status) => ["status", status]),
  ].map(
    ([field, value]) =>
      `${words.t(`desk.field.${field}`)}: ${textOf(field, value)}`,
  );
}

/** Writes that the server refused, with all that was entered, until they are redone or discarded. */
export default function NotSavedCard({ entry }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { settle, bookAnyway, discard } = useWriter();
  const { data: current } = useStay(entry.isNew ? null : entry.id);
  const guest = guestLabel(entry.stay, words);
  const onlyMoves = Object.keys(entry.fields).length === 0;
  const isInDoubt = entry.refusal.code === "room_in_doubt";

  const moveAgain = useAction(() => settle(entry, current));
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
    if (onlyMoves) return moveAgain.run();
    const params = { retry: entry.id };
    if (entry.isNew) navigation.navigate("NewReservation", params);
    else navigation.navigate("EditReservation", { id: entry.id, ...params });
  }

  return (
    <Card
      tone="danger"
      title={guest}
      subtitle={placeLabel(entry.stay, words)}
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
        {enteredFacts(entry, words).join(" · ")}
      </Text>
      <Row wrap>
        <Button
          label={t(
            `desk.notSaved.${entry.isNew ? "rebook" : onlyMoves ? "applyAgain" : "review"}`,
          )}
          onPress={redo}
          loading={moveAgain.busy}
          disabled={onlyMoves && !current}
        />
        {isInDoubt && (
          <Button
            kind="secondary"
            label={t("desk.doubt.bookAnyway")}
            onPress={bookOver.run}
          />
        )}
        <Button
          kind="secondary"
          label={t("desk.notSaved.discard")}
          onPress={drop.run}
        />
      </Row>
    </Card>
  );
}
