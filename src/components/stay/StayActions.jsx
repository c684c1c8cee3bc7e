import { useNavigation } from "@react-navigation/native";
import { canRelease, nextStatuses } from "../../../rules/status.js";
import { useJustMoved } from "../../lib/stay/justMoved";
import { useStatusMove } from "../../lib/stay/useStatusMove";
import Button from "../Button";
import Row from "../Row";
import MoveButton from "../moves/MoveButton";
import ReleaseButton from "./ReleaseButton";
import StatusButton from "./StatusButton";
import UndoButton from "./UndoButton";

const ICONS = { checked_in: "login", checked_out: "logout" };

export default function StayActions({ stay, words }) {
  const { t, today } = words;
  const navigation = useNavigation();
  const move = useStatusMove(stay, words);
  const moved = useJustMoved(stay.id);
  const statuses = nextStatuses(stay, today);
  const routine = statuses.find((status) => status in ICONS);
  const mayExtend =
    stay.source === "channel" &&
    stay.checkOut >= today &&
    ["confirmed", "checked_in"].includes(stay.status);

  return (
    <Row wrap>
      <StatusButton
        stay={stay}
        status={routine}
        words={words}
        icon={ICONS[routine]}
      />
      <Button
        kind="secondary"
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() => navigation.navigate("EditReservation", { id: stay.id })}
      />
      <MoveButton stay={stay} words={words} />
      {mayExtend && (
        <Button
          kind="secondary"
          label={t("desk.detail.addNights")}
          onPress={() =>
            navigation.navigate("NewReservation", { after: stay.id })
          }
        />
      )}
      {statuses
        .filter((status) => status !== routine)
        .map((status) => (
          <Button
            key={status}
            kind="secondary"
            label={t(`desk.move.${status}`)}
            disabled={Boolean(moved)}
            onPress={() => move(status)}
          />
        ))}
      {canRelease(stay, today) && <ReleaseButton stay={stay} words={words} />}
      {stay.canUndo && <UndoButton stay={stay} words={words} />}
    </Row>
  );
}
