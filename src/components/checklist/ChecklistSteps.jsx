import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAction } from "../../lib/action";
import { useChecklistChanges } from "../../lib/api/checklist";
import styles from "../../styles/checklist/ChecklistSteps.styles";
import { colors, tones } from "../../styles/theme";
import Button from "../Button";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";

const SCREEN_OF = {
  rooms: "Rooms",
  channel: "ConnectChannel",
  mailbox: "MessagesSetup",
  alert: "Settings",
};

const MARKS = {
  todo: { name: "arrow-right-circle", color: colors.accentText },
  done: { name: "check-circle", color: tones.success.solid },
  skipped: { name: "minus-circle-outline", color: colors.muted },
};

export default function ChecklistSteps({ items, onLeave }) {
  const { t } = useTranslation(undefined, { keyPrefix: "checklist" });
  const navigation = useNavigation();
  const changes = useChecklistChanges();
  const change = useAction((save) => save());

  function open(step) {
    onLeave?.();
    navigation.navigate(SCREEN_OF[step]);
  }

  const row = ({ step, state }) => {
    const title = t(`steps.${step}.title`);
    const isTodo = state === "todo";
    return (
      <Row key={step} gap={0} style={styles.row}>
        <Touchable onPress={() => open(step)} style={styles.step}>
          <Icon size={24} {...MARKS[state]} />
          <View style={styles.words}>
            <Text variant="heading" muted={!isTodo}>
              {title}
            </Text>
            <Text variant="caption">
              {t(isTodo ? `steps.${step}.why` : state)}
            </Text>
          </View>
        </Touchable>
        {isTodo && step !== "rooms" && (
          <Button
            kind="muted"
            size="narrow"
            needsServer
            label={t("skip")}
            accessibilityLabel={t("skipNamed", { title })}
            onPress={() => change.run(() => changes.skip(step))}
          />
        )}
      </Row>
    );
  };

  return (
    <View>
      {items.map(row)}
      <Button
        kind="quiet"
        needsServer
        label={t("close")}
        onPress={() => change.run(changes.close)}
        style={styles.close}
      />
    </View>
  );
}
