import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import Banner from "../Banner";
import Fact from "../channels/Fact";

const TONES = {
  created: "success",
  updated: "success",
  cancelled: "success",
  unchanged: "success",
  inbox: "warning",
  unreadable: "danger",
};

/** When the last forwarded text came, and what became of it. */
export default function LastText({ receivedAt, outcome }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!receivedAt) {
    return <Fact icon="timer-sand">{t("channels.forwarding.nothingYet")}</Fact>;
  }
  return (
    <Banner
      tone={TONES[outcome] ?? "neutral"}
      title={t("channels.forwarding.last", { age: format.age(receivedAt) })}
      message={outcome && t(`channels.forwarding.outcomes.${outcome}`)}
    />
  );
}
