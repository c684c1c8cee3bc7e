import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useForwarding, useMessageWrites } from "../../lib/api/messages";
import { useFormat } from "../../lib/format";
import styles from "../../styles/channels/Section.styles";
import Banner from "../Banner";
import Card from "../Card";
import CopyLink from "../CopyLink";
import ChoiceField from "../fields/ChoiceField";
import QueryState from "../QueryState";
import Row from "../Row";
import Fact from "./Fact";
import RenewButton from "./RenewButton";
import Steps from "./Steps";

const PHONES = ["android", "ios"];

export default function ForwardingCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const forwarding = useForwarding();
  const { renewForwarding } = useMessageWrites();
  const [phone, setPhone] = useState(Platform.OS === "ios" ? "ios" : "android");
  const label = t("channels.forwarding.address");

  const address = ({ url, reachable, lastReceivedAt }) => (
    <>
      <CopyLink label={label} value={url} />
      <Row>
        <View style={styles.words}>
          {lastReceivedAt ? (
            <Fact icon="check-circle-outline" tone="success">
              {t("channels.forwarding.last", {
                age: format.age(lastReceivedAt),
              })}
            </Fact>
          ) : (
            <Fact icon="timer-sand">{t("channels.forwarding.nothingYet")}</Fact>
          )}
        </View>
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
      <Steps
        steps={t(`channels.forwarding.${phone}.steps`, { returnObjects: true })}
      />
    </Card>
  );
}
