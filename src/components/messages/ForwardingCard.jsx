import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useForwarding, useMessageWrites } from "../../lib/api/messages";
import Banner from "../Banner";
import Card from "../Card";
import CopyLink from "../CopyLink";
import ChoiceField from "../fields/ChoiceField";
import QueryState from "../QueryState";
import Row from "../Row";
import LastText from "./LastText";
import RenewButton from "../channels/RenewButton";
import Steps from "../channels/Steps";

const PHONES = ["android", "ios"];

export default function ForwardingCard() {
  const { t } = useTranslation();
  const forwarding = useForwarding();
  const { renewForwarding } = useMessageWrites();
  const [phone, setPhone] = useState(Platform.OS === "ios" ? "ios" : "android");
  const label = t("channels.forwarding.address");
  const stepsFor = (what) =>
    t(`channels.forwarding.${phone}.${what}`, { returnObjects: true });

  const address = ({ url, reachable, lastReceivedAt, lastOutcome }) => (
    <>
      <LastText receivedAt={lastReceivedAt} outcome={lastOutcome} />
      <CopyLink label={label} value={url} />
      <Row>
        <RenewButton
          name={label}
          means={t("channels.forwarding.renewMeans")}
          onRenew={renewForwarding}
        />
      </Row>
      {!reachable && (
        <Banner
          tone="warning"
          title={t("channels.local.title")}
          message={t("channels.local.forwarding")}
        />
      )}
    </>
  );

  return (
    <Card
      title={t("channels.forwarding.title")}
      subtitle={t("channels.forwarding.intro")}
    >
      <QueryState query={forwarding}>{address}</QueryState>
      <ChoiceField
        label={t("channels.forwarding.phone")}
        value={phone}
        onChange={setPhone}
        options={PHONES.map((value) => ({
          value,
          label: t(`channels.forwarding.${value}.name`),
        }))}
      />
      <Steps title={t("channels.forwarding.texts")} steps={stepsFor("steps")} />
      <Banner
        tone="warning"
        message={t(`channels.forwarding.${phone}.filter`)}
      />
      <Steps
        title={t("channels.forwarding.notifications")}
        steps={stepsFor("notificationSteps")}
      />
    </Card>
  );
}
