import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import Banner from "../Banner";
import TextField from "../fields/TextField";

const [FIRST_SHOWN, LAST_SHOWN] = [8, 2];

// Spelled out, so that a range shows what it became.
const sample = (names) =>
  names.length > FIRST_SHOWN + LAST_SHOWN + 1
    ? [...names.slice(0, FIRST_SHOWN), "…", ...names.slice(-LAST_SHOWN)]
    : names;

/** `names` is what the text was read as. `room` is the one being edited. */
export default function UnitNamesField({ form, names, room }) {
  const { t } = useTranslation();
  const count = names.length;
  const isTooMany = count > LIMITS.units;
  const changesUnits = room && count !== room.units && !isTooMany;
  return (
    <>
      <TextField
        form={form}
        name="unitNames"
        kind="code"
        multiline
        label={t("rooms.names.label")}
        hint={
          count === 0
            ? t("rooms.names.hint")
            : room?.unitNames?.length > 0 && t("rooms.names.renameHint")
        }
      />
      {count > 0 && (
        <Banner
          tone={changesUnits || isTooMany ? "warning" : "info"}
          title={
            isTooMany
              ? t("rooms.names.tooMany", { limit: LIMITS.units })
              : t("rooms.names.read", {
                  count,
                  names: sample(names).join(" · "),
                })
          }
          message={
            changesUnits &&
            t("rooms.names.changesUnits", { from: room.units, to: count })
          }
        />
      )}
    </>
  );
}
