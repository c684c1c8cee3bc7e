import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../lib/format";
import styles from "../../styles/channels/Section.styles";
import Fact from "./Fact";

const DONE = { icon: "check-circle-outline", tone: "success" };
const PASSED_OVER = { icon: "minus-circle-outline" };
const LOOKS = {
  created: DONE,
  updated: DONE,
  cancelled: DONE,
  unchanged: DONE,
  inbox: { icon: "help-circle-outline", tone: "warning" },
  ignored: PASSED_OVER,
  not_a_booking: PASSED_OVER,
  unreadable: { icon: "alert-circle-outline", tone: "danger" },
};

/** When the last forwarded text came, and what became of it. */
export default function LastText({ receivedAt, outcome }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="status" style={styles.words}>
      {receivedAt ? (
        <Fact icon="message-text-outline">
          {t("channels.forwarding.last", { age: format.age(receivedAt) })}
        </Fact>
      ) : (
        <Fact icon="timer-sand">{t("channels.forwarding.nothingYet")}</Fact>
      )}
      {Boolean(LOOKS[outcome]) && (
        <Fact {...LOOKS[outcome]}>
          {t(`channels.forwarding.outcomes.${outcome}`)}
        </Fact>
      )}
    </View>
  );
}
