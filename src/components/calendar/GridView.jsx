import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { addDays } from "../../../rules/dates.js";
import { useOwnBlocks } from "../../lib/api/ownBlocks";
import { useOpenCell } from "../../lib/calendar/useOpenCell";
import { useRoomNights } from "../../lib/calendar/useRoomNights";
import { useOnline } from "../../lib/offline/online";
import styles from "../../styles/calendar/GridView.styles";
import Banner from "../Banner";
import QueryState from "../QueryState";
import DroppedMove from "./DroppedMove";
import NightGrid from "./NightGrid";

const NIGHTS = 35;
const NO_BLOCKS = [];

/** The rooms by night, from the night before `start`, which shows who leaves on that morning. */
export default function GridView({ start, ...grid }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const from = addDays(start, -1);
  const { rooms, calendar, isComplete, knows } = useRoomNights(
    from,
    addDays(from, NIGHTS),
  );
  const { data: ownBlocks = NO_BLOCKS } = useOwnBlocks();
  const open = useOpenCell(from);
  const [dropped, setDropped] = useState(null);

  // Nights that are not known yet would look free.
  const isWaiting = !isComplete && isOnline;
  return (
    <>
      {!isComplete && !isOnline && (
        <View style={styles.note}>
          <Banner tone="warning" message={t("desk.calendar.partial")} />
        </View>
      )}
      {isWaiting ? (
        <QueryState query={calendar}>{() => null}</QueryState>
      ) : (
        <NightGrid
          {...{ rooms, ownBlocks, from, knows }}
          {...grid}
          nights={NIGHTS}
          onOpen={open}
          onDrop={setDropped}
        />
      )}
      {dropped && <DroppedMove {...dropped} onClose={() => setDropped(null)} />}
    </>
  );
}
