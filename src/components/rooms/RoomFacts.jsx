import { useTranslation } from "react-i18next";
import { namesLine } from "../../lib/rooms/words";
import styles from "../../styles/rooms/RoomFacts.styles";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";

/** What a whole house includes, which ones a room is part of, and its units' names. */
export default function RoomFacts({ room, rooms }) {
  const { t } = useTranslation();
  const { id, includes = [], unitNames = [] } = room;
  const naming = (key, isWanted) => {
    const names = rooms.filter(isWanted).map(({ name }) => name);
    return names.length > 0 && t(key, { names: names.join(", ") });
  };
  const facts = [
    ["home", naming("rooms.house.includes", (it) => includes.includes(it.id))],
    [
      "home-outline",
      naming("rooms.house.partOf", (it) => it.includes?.includes(id)),
    ],
    ["key-outline", namesLine(unitNames, t)],
  ];
  return facts
    .filter(([, text]) => text)
    .map(([icon, text]) => (
      <Row key={icon}>
        <Icon name={icon} />
        <Text style={styles.words}>{text}</Text>
      </Row>
    ));
}
