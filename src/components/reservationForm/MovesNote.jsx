import { legsOf } from "../../../rules/availability.js";
import { legsLabel } from "../../lib/stay/stayWords";
import Banner from "../Banner";

/** The form has one room, so a stay that changes rooms is told what saving does to its moves. */
export default function MovesNote({ values, offer, editing, words }) {
  const { t } = words;
  if (!editing || legsOf(editing).length < 2) return null;
  const isKept = values.roomId === editing.roomId && offer.legs.length > 1;
  const room = words.roomName(offer.legs[0]?.roomId ?? values.roomId);
  return (
    <Banner
      tone={isKept ? "info" : "warning"}
      title={legsLabel(editing, words)}
      message={
        isKept ? t("rooms.form.movesKept") : t("rooms.form.movesEnd", { room })
      }
    />
  );
}
