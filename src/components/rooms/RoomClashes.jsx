import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import { namesLine, pricesLine, seasonTitle } from "../../lib/rooms/words";
import RecordClashes from "../clashes/RecordClashes";

export default function RoomClashes({ form, elsewhere, rooms }) {
  const { t } = useTranslation();
  const format = useFormat();

  function labelOf({ part: { name, seasonName }, sides }) {
    if (sides.mine?.unitNames?.length > 0) return t("rooms.names.label");
    return seasonName ?? t([`rooms.${name}`, `rooms.prices.${name}`]);
  }

  function unitsText({ units, unitNames, includes }) {
    const included = rooms.filter(({ id }) => includes.includes(id));
    if (included.length === 0)
      return namesLine(unitNames, t) || format.number(units);
    const names = included.map(({ name }) => name).join(", ");
    return t("rooms.house.includes", { names });
  }

  function textOf({ name, seasonName }, side) {
    if (seasonName) {
      return side
        ? `${seasonTitle(side, format)}\n${pricesLine(side, t, format)}`
        : t("rooms.seasons.deleted");
    }
    if (name === "units") return unitsText(side);
    if (side[name] == null) return t("common.notSet");
    return name.endsWith("Price")
      ? format.money(side[name])
      : String(side[name]);
  }

  return <RecordClashes {...{ form, elsewhere, labelOf, textOf }} />;
}
