import { sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import { useFormat } from "../../lib/format";
import { seasonsToBorrow } from "../../lib/rooms/seasons";
import { pricesLine, seasonTitle } from "../../lib/rooms/words";
import { useToday } from "../../lib/propertyTime";
import styles from "../../styles/rooms/SeasonsField.styles";
import Button from "../Button";
import FieldFrame from "../fields/FieldFrame";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";
import SeasonDialog from "./SeasonDialog";
import ShadedRow from "./ShadedRow";

export default function SeasonsField({ field, rooms }) {
  const { value: seasons, onChange, error } = field;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // One of `seasons`, or what a new one starts with.
  const [opened, setOpened] = useState(null);
  const without = (season) => seasons.filter((it) => it !== season);
  const hasSpace = seasons.length < LIMITS.seasons;
  const offered = hasSpace ? seasonsToBorrow(rooms, seasons, today) : [];

  return (
    <FieldFrame
      label={t("rooms.seasons.label")}
      hint={seasons.length > 0 && t("rooms.seasons.shorterCounts")}
      error={error}
    >
      {seasons.map((season) => (
        <ShadedRow
          key={season.from + season.to}
          title={seasonTitle(season, format)}
          detail={pricesLine(season, t, format)}
        >
          <Row gap={0}>
            <IconButton
              icon="pencil-outline"
              label={t("rooms.seasons.editNamed", { name: season.name })}
              onPress={() => setOpened(season)}
            />
            <IconButton
              icon="trash-can-outline"
              label={t("rooms.deleteNamed", { name: season.name })}
              onPress={() => onChange(without(season))}
            />
          </Row>
        </ShadedRow>
      ))}
      {offered.length > 0 && (
        <Text variant="caption">{t("rooms.seasons.borrow")}</Text>
      )}
      {offered.map((season) => (
        <Touchable
          key={seasonTitle(season, format)}
          onPress={() => setOpened(season)}
          style={styles.offer}
        >
          <Icon name="content-copy" size={16} />
          <Text variant="label" style={styles.words}>
            {seasonTitle(season, format)}
          </Text>
        </Touchable>
      ))}
      <Button
        kind="secondary"
        icon="plus"
        label={t("rooms.seasons.add")}
        disabled={!hasSpace}
        onPress={() => setOpened({})}
      />
      {opened && (
        <SeasonDialog
          season={opened}
          others={without(opened)}
          isNew={!seasons.includes(opened)}
          onDone={(season) =>
            onChange(sortBy([...without(opened), season], ["from"]))
          }
          onClose={() => setOpened(null)}
        />
      )}
    </FieldFrame>
  );
}
