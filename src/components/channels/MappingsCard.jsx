import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { mayOfferNoLink } from "../../lib/channels/links";
import styles from "../../styles/channels/Section.styles";
import Button from "../Button";
import Card from "../Card";
import Row from "../Row";
import Text from "../Text";
import Fact from "./Fact";
import MappingDialog from "./MappingDialog";
import NoLinkNote from "./NoLinkNote";
import SourceState from "./SourceState";

/** Which of the channel's products is which room, with each one's calendar link. */
export default function MappingsCard({
  channel,
  name,
  takesLinks,
  mappings,
  rooms,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(null);
  const unsold = rooms.filter(
    ({ id }) => !mappings.some((it) => it.roomId === id),
  );
  const { findings } = channel.bookingsIn;
  const needsLink = findings.find(({ state }) => state === "no_link");
  const withoutLink = rooms.filter(
    (room) =>
      mayOfferNoLink(channel.code, room) &&
      needsLink &&
      (needsLink.rooms?.includes(room.name) ?? true),
  );

  function add() {
    const [room] = unsold;
    setEditing({
      externalRoomCode: room?.name ?? "",
      roomId: room?.id,
      feedUrl: "",
    });
  }

  function rowOf(mapping) {
    const { id, roomId, externalRoomCode: code, link } = mapping;
    const title =
      rooms.find((room) => room.id === roomId)?.name ?? t("channels.notARoom");
    return (
      <Row key={id} style={styles.section}>
        <View style={styles.words}>
          <Text variant="heading" muted={!roomId}>
            {title}
          </Text>
          {code !== title && (
            <Text variant="caption">
              {t("channels.mapping.knownAs", { channel: name, code })}
            </Text>
          )}
          {link ? <SourceState source={link} /> : null}
          {!link && needsLink?.rooms?.includes(title) ? (
            <Fact icon="link-variant-off" tone="warning">
              {t("channels.link.none")}
            </Fact>
          ) : null}
        </View>
        <Button
          kind="secondary"
          icon="pencil-outline"
          label={t("common.edit")}
          accessibilityLabel={t("channels.mapping.editNamed", { code })}
          onPress={() => setEditing(mapping)}
        />
      </Row>
    );
  }

  return (
    <Card
      title={t("channels.mapping.title")}
      subtitle={
        unsold.length > 0 &&
        t("channels.mapping.unsold", {
          rooms: unsold.map((room) => room.name).join(", "),
        })
      }
    >
      {mappings.length > 0 && (
        <Text variant="caption">{t("channels.mapping.wrongRoom")}</Text>
      )}
      {mappings.map(rowOf)}
      {withoutLink.length > 0 && (
        <NoLinkNote
          rooms={withoutLink}
          onSetUp={() => navigation.navigate("MessagesSetup")}
        />
      )}
      <Row>
        <Button
          kind={channel.roomCount === 0 ? "primary" : "secondary"}
          icon="plus"
          label={t(
            takesLinks
              ? "channels.mapping.addWithLink"
              : "channels.mapping.add",
          )}
          onPress={add}
        />
      </Row>
      {editing && (
        <MappingDialog
          {...{ channel, takesLinks, rooms }}
          mapping={editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
