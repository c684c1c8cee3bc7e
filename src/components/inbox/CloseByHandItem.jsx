import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nightsBetween } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import styles from "../../styles/inbox/CloseByHandItem.styles";
import Row from "../Row";
import Text from "../Text";
import Answer from "./Answer";
import ItemCard from "./ItemCard";
import ShortList from "./ShortList";

const FIRST_SHOWN = 5;

export default function CloseByHandItem({ item, channel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ranges, laterRanges } = item.details;
  const count = ranges.length + laterRanges;
  const changes = new Set(ranges.map((range) => range.change));

  function rowOf({ id, roomName: room, from, to, available, change }) {
    const task = t(`inbox.byHand.${change}Room`, { room });
    const dates = format.range(from, to);
    return (
      <Row key={id} style={styles.range}>
        <View style={styles.words}>
          <Text
            variant="heading"
            tone={change === "reopen" ? "success" : undefined}
          >
            {task}
          </Text>
          <Text variant="caption" muted>
            {[
              dates,
              format.nights(nightsBetween(from, to)),
              change === "reopen" && t("inbox.byHand.onSale", { available }),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </View>
        <Answer
          item={item}
          action="done"
          fields={{ rangeIds: [id] }}
          icon="check"
          label={t("inbox.byHand.done")}
          accessibilityLabel={`${t("inbox.byHand.done")}: ${task}, ${dates}`}
        />
      </Row>
    );
  }

  return (
    <ItemCard
      item={item}
      title={t(
        `inbox.byHand.${changes.size > 1 ? "mixed" : ranges[0].change}`,
        { channel },
      )}
      message={t("inbox.byHand.message", { channel })}
    >
      <View>
        <ShortList items={ranges} first={FIRST_SHOWN}>
          {rowOf}
        </ShortList>
      </View>
      {laterRanges > 0 && (
        <Text variant="caption" muted>
          {t("inbox.byHand.later", { count: laterRanges })}
        </Text>
      )}
      {ranges.length > 1 && (
        <Answer
          item={item}
          action="done"
          // By id where all are listed, so that a range which arrives just now is not ticked off unseen.
          fields={
            laterRanges > 0 ? {} : { rangeIds: ranges.map(({ id }) => id) }
          }
          question={
            count > FIRST_SHOWN && {
              title: t("inbox.byHand.askAll", { channel, count }),
              message: t("inbox.byHand.allMeans"),
              danger: false,
            }
          }
          kind="primary"
          icon="check-all"
          label={t("inbox.byHand.allDone", { count })}
        />
      )}
    </ItemCard>
  );
}
