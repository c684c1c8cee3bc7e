import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import { mayOfferNoLink } from "../../lib/channels/links";
import { useConnectForm } from "../../lib/channels/useConnectForm";
import { guideSteps } from "../../lib/channels/words";
import Button from "../Button";
import Card from "../Card";
import ChannelBadge from "../ChannelBadge";
import ChoiceField from "../fields/ChoiceField";
import FormError from "../fields/FormError";
import TextField from "../fields/TextField";
import Page from "../Page";
import Fact from "./Fact";
import FeedFields from "./FeedFields";
import NoLinkNote from "./NoLinkNote";
import RoomLink from "./RoomLink";
import Steps from "./Steps";
import TermsFields from "./TermsFields";

export default function ConnectForm({ entry, rooms, removed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const channel = useChannelName()(entry.code);
  const { form, kept } = useConnectForm({
    entry,
    rooms,
    removed,
    onConnected({ id }) {
      navigation.popTo("Channels");
      navigation.navigate("Channel", { id });
    },
  });
  const way = useWatch({ control: form.control, name: "way" });
  const ways = [
    ...(entry.routes.includes("calendar") ? ["calendar"] : []),
    "message",
    "feed",
  ];
  const isByHand =
    way === "message" && (entry.closesByHand || entry.code === "other");

  const mayLackLink = rooms.filter((room) => mayOfferNoLink(entry.code, room));

  const roomField = (room) =>
    way === "calendar" ? (
      <RoomLink key={room.id} form={form} code={entry.code} room={room} />
    ) : (
      <TextField
        key={room.id}
        form={form}
        name={`mappings.${room.id}.externalRoomCode`}
        kind="code"
        label={t("channels.form.codeOf", { room: room.name })}
      />
    );

  return (
    <Page
      footer={
        <Button
          label={t("channels.connect")}
          needsServer
          loading={form.busy}
          onPress={form.submit}
        />
      }
    >
      <FormError form={form} />
      <Card
        title={channel}
        subtitle={t(`channels.supportMeans.${entry.support}`)}
        right={<ChannelBadge code={entry.code} size={40} />}
      >
        {entry.code === "other" && (
          <TextField
            form={form}
            name="displayName"
            label={t("channels.form.name")}
          />
        )}
        <ChoiceField
          form={form}
          name="way"
          label={t("channels.form.way")}
          hint={t(`channels.wayMeans.${way}`)}
          options={ways.map((value) => ({
            value,
            label: t(`channels.routes.${value}`),
          }))}
        />
        {isByHand && (
          <Fact icon="hand-back-right-outline" tone="accent">
            {t("channels.closing.byHand")}
          </Fact>
        )}
        {way === "feed" && <FeedFields form={form} />}
      </Card>
      <Card
        title={t(`channels.form.rooms.${way}`)}
        subtitle={t(`channels.form.roomsHint.${way}`)}
      >
        {way === "calendar" && <Steps steps={guideSteps(entry.code, "find")} />}
        {way === "calendar" && mayLackLink.length > 0 && (
          <NoLinkNote rooms={mayLackLink} />
        )}
        {rooms.map(roomField)}
      </Card>
      <Card title={t("channels.form.terms")}>
        <TermsFields
          form={form}
          commissionHint={
            kept && t("channels.rates.kept", { percent: kept.commissionPct })
          }
        />
      </Card>
    </Page>
  );
}
