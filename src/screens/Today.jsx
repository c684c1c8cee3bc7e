import { useState } from "react";
import { View } from "react-native";
import { addDays } from "../../rules/dates.js";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Chip from "../components/Chip";
import Page from "../components/Page";
import QueryState from "../components/QueryState";
import NoRooms from "../components/rooms/NoRooms";
import Row from "../components/Row";
import Screen from "../components/Screen";
import Tile from "../components/Tile";
import DayPart, { countOf } from "../components/today/DayPart";
import { copyText } from "../lib/device/clipboard";
import { cleanersText } from "../lib/today/cleanersText";
import { useDayPlan } from "../lib/today/useDayPlan";
import { useWords } from "../lib/stay/useWords";
import { useProperty } from "../lib/propertyTime";
import styles from "../styles/today/Today.styles";

// Side by side where there is room, else one below the other.
const COLUMNS = [["arriving"], ["leaving", "staying"], ["toClean", "free"]];
const PARTS = ["arriving", "leaving", "staying", "free", "toClean"];
const WIDTH = 1180;

export default function Today() {
  const words = useWords();
  const { t, format, today } = words;
  const property = useProperty();
  // A cleaner is often told the evening before.
  const [daysAhead, setDaysAhead] = useState(0);
  const [only, setOnly] = useState(null);
  const day = addDays(today, daysAhead);
  const query = useDayPlan(day);
  const columns = only ? [[only]] : COLUMNS;

  const copyButton = (
    <Button
      kind="onDark"
      icon="content-copy"
      label={t("today.copy")}
      onPress={() =>
        copyText(cleanersText(query.data, { day, property }, words))
      }
    />
  );

  const show = (plan) => (
    <>
      <Row gap="xs">
        {["today", "tomorrow"].map((name, ahead) => (
          <Chip
            key={name}
            label={t(`today.${name}`)}
            selected={daysAhead === ahead}
            onPress={() => setDaysAhead(ahead)}
          />
        ))}
      </Row>
      {!plan.isComplete && (
        <Banner tone="warning" message={t("today.incomplete")} />
      )}
      <Row equal gap="xs">
        {PARTS.map((part) => (
          <Tile
            key={part}
            label={t(`today.tile.${part}`)}
            value={countOf(plan, part)}
            selected={only === part}
            onPress={() => setOnly(only === part ? null : part)}
          />
        ))}
      </Row>
      <Row wrap top gap="md">
        {columns.map((parts) => (
          <View key={parts[0]} style={styles.column}>
            {parts.map((part) => (
              <DayPart key={part} {...{ part, plan, day, words }} />
            ))}
          </View>
        ))}
      </Row>
    </>
  );

  return (
    <Screen
      title={t("screens.Today")}
      subtitle={format.day(day)}
      actions={query.data?.hasRooms && copyButton}
    >
      <Page width={WIDTH} onRefresh={query.refetch}>
        <QueryState query={query}>
          {(plan) => (plan.hasRooms ? show(plan) : <NoRooms />)}
        </QueryState>
      </Page>
    </Screen>
  );
}
