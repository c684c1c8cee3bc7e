import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsWide } from "../../lib/layout";
import styles from "../../styles/inbox/UnreadableItem.styles";
import Button from "../Button";
import Row from "../Row";
import CompletionForm from "./CompletionForm";
import DiscardAnswer from "./DiscardAnswer";
import ItemCard from "./ItemCard";
import RawText from "./RawText";
import ReportBox from "./ReportBox";

export default function UnreadableItem({ item, isFirst }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { reason } = item.details;
  const isDayUse = reason === "day_use";
  const [isOpen, setOpen] = useState(false);
  // It stays open if a more urgent item arrives above it, so that nothing typed is lost.
  if (isFirst && !isDayUse && !isOpen) setOpen(true);
  const original = item.text ? (
    <RawText text={item.text} tall={isOpen} />
  ) : (
    <ReportBox report={item.report} />
  );
  return (
    <ItemCard
      item={item}
      title={t(isDayUse ? "inbox.unreadable.dayUse" : "inbox.unreadable.title")}
      message={t([`inbox.reasons.${reason}`, "inbox.reasons.no_layout"])}
    >
      {isOpen ? (
        <View style={styles.sideBySide}>
          <View style={styles.side}>{original}</View>
          <View style={[styles.side, isWide && styles.form]}>
            <CompletionForm item={item} />
          </View>
        </View>
      ) : (
        <>
          {original}
          <Row wrap>
            <Button
              icon="pencil-outline"
              label={t("inbox.unreadable.fillIn")}
              onPress={() => setOpen(true)}
            />
            <DiscardAnswer item={item} />
          </Row>
        </>
      )}
    </ItemCard>
  );
}
