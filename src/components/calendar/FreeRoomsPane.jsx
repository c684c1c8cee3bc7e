import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import styles, {
  BESIDE_FROM,
} from "../../styles/calendar/FreeRoomsPane.styles";
import Dialog from "../Dialog";
import IconButton from "../IconButton";
import Row from "../Row";
import Text from "../Text";
import FreeRooms from "./FreeRooms";

/** The free rooms: beside the calendar where the window has room, else over it. */
export default function FreeRoomsPane({ date, onDate, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBeside = useWindowDimensions().width >= BESIDE_FROM;
  const title = t("desk.calendar.freeRooms");

  function book(params) {
    // As a dialog it would cover the form, so it closes first.
    if (!isBeside) onClose();
    navigation.navigate("NewReservation", params);
  }

  const rooms = <FreeRooms date={date} onDate={onDate} onBook={book} />;
  if (!isBeside) {
    return (
      <Dialog title={title} onClose={onClose}>
        {rooms}
      </Dialog>
    );
  }
  return (
    <View role="region" aria-label={title} style={styles.pane}>
      <Row spread style={styles.header}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={styles.body}>{rooms}</ScrollView>
    </View>
  );
}
