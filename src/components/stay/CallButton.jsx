import { Linking } from "react-native";
import { callLink, guestLabel } from "../../lib/stay/stayWords";
import { toastError } from "../../lib/feedback";
import IconButton from "../IconButton";

export default function CallButton({ stay, words, style }) {
  const link = callLink(stay.guestPhone);
  if (!link) return null;
  return (
    <IconButton
      style={style}
      icon="phone-outline"
      label={words.t("desk.call", { guest: guestLabel(stay, words) })}
      onPress={() => Linking.openURL(link).catch(toastError)}
    />
  );
}
