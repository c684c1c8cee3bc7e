import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import { comingSeasons } from "../../lib/rooms/seasons";
import { namesLine, pricesLine, seasonTitle } from "../../lib/rooms/words";
import { useToday } from "../../lib/propertyTime";
import styles from "../../styles/rooms/RoomFacts.styles";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";

/** A room's special prices, what a whole house includes, which ones a room is part of, and its units' names. */
export default function RoomFacts({ room, rooms }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { fridayPrice, saturdayPrice, baseGuests, extraGuestPrice } = room;
  const { id, includes = [], unitNames = [] } = room;
  const naming = (key, isWanted) => {
    const names = rooms.filter(isWanted).map(({ name }) => name);
    return names.length > 0 && t(key, { names: names.join(", ") });
  };
  const facts = [
    [
      "calendar-weekend-outline",
      pricesLine({ fridayPrice, saturdayPrice }, t, format),
    ],
    ...comingSeasons(room, today).map((season) => [
      "calendar-star",
      seasonTitle(season, format),
      pricesLine(season, t, format),
    ]),
    [
      "account-plus-outline",
      extraGuestPrice > 0 &&
        t("rooms.prices.short.extraGuests", {
          count: baseGuests,
          price: format.money(extraGuestPrice),
        }),
    ],
    ["home", naming("rooms.house.includes", (it) => includes.includes(it.id))],
    [
      "home-outline",
      naming("rooms.house.partOf", (it) => it.includes?.includes(id)),
    ],
    ["key-outline", namesLine(unitNames, t)],
  ];
  return facts
    .filter(([, text]) => text)
    .map(([icon, text, detail]) => (
      <Row key={icon + text} top>
        <Icon name={icon} />
        <Text style={styles.words}>
          {text}
          {detail && <Text variant="caption">{`\n${detail}`}</Text>}
        </Text>
      </Row>
    ));
}
