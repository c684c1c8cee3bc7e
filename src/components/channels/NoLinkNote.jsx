import { useTranslation } from "react-i18next";
import Banner from "../Banner";

/**
 * For `rooms` that the channel may give no calendar link. Without
 * `onSetUp`, as in a form, it says what to do after saving.
 */
export default function NoLinkNote({ rooms, onSetUp }) {
  const { t } = useTranslation();
  const names = rooms.map((room) => room.name).join(", ");
  const advice = [
    t("channels.noLink.means"),
    !onSetUp && t("channels.noLink.next"),
  ];
  return (
    <Banner
      title={t("channels.noLink.title", { rooms: names })}
      message={advice.filter(Boolean).join(" ")}
      action={
        onSetUp && { label: t("channels.noLink.setUp"), onPress: onSetUp }
      }
    />
  );
}
