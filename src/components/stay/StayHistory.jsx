import { View } from "react-native";
import { tellEvent } from "../../lib/stay/history";
import styles from "../../styles/stay/StayHistory.styles";
import Card from "../Card";
import Failure from "../Failure";
import Text from "../Text";

export default function StayHistory({ events, query, words }) {
  const { t } = words;
  const { error, isFetching, refetch } = query;

  const withoutEvents = () =>
    error && !error.unreachable ? (
      <Failure error={error} onRetry={refetch} />
    ) : (
      <Text variant="caption" muted>
        {t(isFetching ? "common.loading" : "common.notCached")}
      </Text>
    );

  const told = (event) => {
    const { who, when, sentences } = tellEvent(event, words);
    return (
      <View key={event.id} style={styles.event}>
        {sentences.map((sentence) => (
          <Text key={sentence} selectable>
            {sentence}
          </Text>
        ))}
        <Text variant="caption" muted>
          {`${who} · ${when}`}
        </Text>
      </View>
    );
  };

  return (
    <Card title={t("desk.detail.history")} label={t("desk.detail.history")}>
      {events ? events.map(told).reverse() : withoutEvents()}
    </Card>
  );
}
