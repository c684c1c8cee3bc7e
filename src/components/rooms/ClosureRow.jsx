import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { addDays, nightsBetween } from "../../../rules/dates.js";
import { useAction } from "../../lib/action";
import { reopenNights } from "../../lib/api/rooms";
import { confirm } from "../../lib/feedback";
import { useFormat } from "../../lib/format";
import { unitKind } from "../../lib/rooms/words";
import Button from "../Button";
import ShadedRow from "./ShadedRow";

export default function ClosureRow({ room, closure }) {
  const { t } = useTranslation();
  const format = useFormat();
  const queryClient = useQueryClient();
  const { id, from, to, units, unit, note } = closure;
  const nights = nightsBetween(from, to);
  const dates =
    nights === 1 ? format.day(from) : format.range(from, addDays(to, -1));
  const facts = [
    t("rooms.closedFor", { nights: format.nights(nights) }),
    (unit && t("rooms.unitClosed", { unit })) ??
      (units < room.units &&
        t(`rooms.${unitKind(room)}.count`, { count: units })),
    note,
  ];

  const reopen = useAction(async () => {
    const question = {
      title: t("rooms.reopenTitle"),
      message: [room.name, unit, dates].filter(Boolean).join(" · "),
      confirmLabel: t("rooms.reopen"),
    };
    if (!(await confirm(question))) return;
    await reopenNights(id);
    await queryClient.invalidateQueries({ queryKey: ["closures"] });
  });

  return (
    <ShadedRow
      icon="cancel"
      title={dates}
      detail={facts.filter(Boolean).join(" · ")}
    >
      <Button
        kind="quiet"
        needsServer
        label={t("rooms.reopen")}
        accessibilityLabel={`${t("rooms.reopen")}: ${dates}`}
        onPress={reopen.run}
      />
    </ShadedRow>
  );
}
