import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSession } from "../../lib/account/session";
import Button from "../Button";
import Empty from "../Empty";

export default function NoRooms() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useSession();
  return (
    <Empty
      icon="bed-outline"
      message={t(isOwner ? "desk.noRooms" : "desk.noRoomsForStaff")}
    >
      {isOwner && (
        <Button
          label={t("desk.addRoom")}
          onPress={() => navigation.navigate("Rooms")}
        />
      )}
    </Empty>
  );
}
