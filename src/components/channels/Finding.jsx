import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeFinding } from "../../lib/channels/findings";
import { useFormat } from "../../lib/format";
import styles from "../../styles/channels/Finding.styles";
import Button from "../Button";
import Text from "../Text";
import Fact from "./Fact";

/** One thing that the server found about a channel, and what to do if it does not work. */
export default function Finding({ channel, finding, hasLapsed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fact, advice, icon, tone, way } = describeFinding(finding, {
    channel,
    format: useFormat(),
  });
  return (
    <View>
      <Fact icon={icon} tone={hasLapsed && finding.works ? undefined : tone}>
        {fact}
      </Fact>
      <View style={styles.under}>
        {advice ? <Text variant="caption">{advice}</Text> : null}
        {way ? (
          <Button
            kind="secondary"
            label={t(way.label)}
            onPress={() => navigation.navigate(way.screen, way.params)}
            style={styles.way}
          />
        ) : null}
      </View>
    </View>
  );
}
