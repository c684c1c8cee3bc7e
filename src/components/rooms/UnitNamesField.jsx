import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import TextField from "../fields/TextField";
import Text from "../Text";

const [FIRST_SHOWN, LAST_SHOWN] = [4, 2];

// Spelled out, so that a range shows what it became.
const sample = (names) =>
  names.length > FIRST_SHOWN + LAST_SHOWN + 2
    ? [...names.slice(0, FIRST_SHOWN), "…", ...names.slice(-LAST_SHOWN)]
    : names;

/** `names` is what the text was read as. `room` is the one being edited. */
export default function UnitNamesField({ form, names, room }) {
  const { t } = useTranslation();
  const count = names.length;
  const isTooMany = count > LIMITS.units;
  const changesUnits = room && count > 0 && count !== room.units && !isTooMany;
  const hint =
    count === 0
      ? t("rooms.names.hint")
      : room?.unitNames?.length > 0 &&
        !changesUnits &&
        t("rooms.names.renameHint");
  return (
    <>
      <TextField
        form={form}
        name="unitNames"
        kind="code"
        multiline
        label={t("rooms.names.label")}
        hint={hint}
      />
      {count > 0 && (
        <Text
          variant="label"
          role="status"
          tone={changesUnits || isTooMany ? "warning" : "info"}
        >
          {isTooMany
            ? t("rooms.names.tooMany", { limit: LIMITS.units })
            : t("rooms.names.read", {
                count,
                names: sample(names).join(" · "),
              })}
          {changesUnits &&
            `\n${t("rooms.names.changesUnits", { from: room.units, to: count })}`}
        </Text>
      )}
    </>
  );
}
