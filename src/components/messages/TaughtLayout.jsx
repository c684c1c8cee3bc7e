import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRemoveLayout } from "../../lib/api/layouts";
import { useFormat } from "../../lib/format";
import styles from "../../styles/messages/TaughtLayout.styles";
import RawText from "../inbox/RawText";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";
import ActionButton from "../ActionButton";

// Padded and kept on one line by no-break characters: on a phone, text within text takes no box styles.
const chipText = (label) =>
  ` ${label} `.replaceAll(" ", "\u00a0").replaceAll("-", "\u2011");

/** A message's fixed words, with a label wherever a value stands. */
export default function TaughtLayout({ layout }) {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useRemoveLayout();
  const say = (key, facts) => t(`channels.layouts.${key}`, facts);
  const kind = t(`inbox.messageKinds.${layout.kind}`);

  const shown = ({ text, field }, index) =>
    text ?? (
      <Text
        key={index}
        variant="label"
        style={field === "other" ? styles.unused : styles.value}
      >
        {chipText(say(`fields.${field}`))}
      </Text>
    );

  return (
    <View role="article" aria-label={kind} style={styles.layout}>
      <Row spread wrap>
        <Text variant="heading">{kind}</Text>
        <Pill
          tone={layout.isConfirmed ? "success" : "warning"}
          label={say(layout.isConfirmed ? "confirmed" : "unconfirmed")}
        />
      </Row>
      <RawText
        tall
        label={say("shape")}
        text={layout.parts.map(shown)}
        style={styles.words}
      />
      <Row spread>
        <Text variant="caption" style={styles.when}>
          {say("learnt", { when: format.instant(layout.createdAt) })}
        </Text>
        <ActionButton
          kind="quiet"
          icon="trash-can-outline"
          label={t("common.delete")}
          question={{ title: say("askDelete"), message: say("deleteMeans") }}
          act={() => remove(layout.id)}
          success={say("deleted")}
        />
      </Row>
    </View>
  );
}
