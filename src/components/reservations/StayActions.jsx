import { useNavigation } from "@react-navigation/native";
import { nextStatuses } from "../../../rules/status.js";
import { useStatusMove } from "../../lib/desk/useStatusMove";
import Button from "../Button";
import Row from "../Row";

const ICONS = { checked_in: "login", checked_out: "logout" };

export default function StayActions({ stay, words }) {
  const { t, today } = words;
  const navigation = useNavigation();
  const { move, moving } = useStatusMove(stay, words);
  const moves = nextStatuses(stay, today);
  const mayExtend =
    stay.source === "channel" &&
    stay.checkOut >= today &&
    ["confirmed", "checked_in"].includes(stay.status);

  const moveButton = (status) => (
    <Button
      key={status}
      kind={status in ICONS ? "primary" : "secondary"}
      icon={ICONS[status]}
      label={t(`desk.move.${status}`)}
      loading={moving === status}
      disabled={Boolean(moving) && moving !== status}
      onPress={() => move(status)}
    />
  );

  return (
    <Row wrap>
      {moves.filter((status) => status in ICONS).map(moveButton)}
      <Button
        kind="secondary"
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() => navigation.navigate("EditReservation", { id: stay.id })}
      />
      {mayExtend && (
        <Button
          kind="secondary"
          label={t("desk.detail.addNights")}
          onPress={() =>
            navigation.navigate("NewReservation", { after: stay.id })
          }
        />
      )}
      {moves.filter((status) => !(status in ICONS)).map(moveButton)}
    </Row>
  );
}
