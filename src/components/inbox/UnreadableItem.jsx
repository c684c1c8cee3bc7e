import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsWide } from "../../lib/layout";
import styles from "../../styles/inbox/UnreadableItem.styles";
import Button from "../Button";
import Fold from "../Fold";
import CompletionForm from "./CompletionForm";
import DiscardAnswer from "./DiscardAnswer";
import Explained from "./Explained";
import ItemCard from "./ItemCard";
import RawText from "./RawText";
import ReportBox from "./ReportBox";

const CALENDAR_TEXT = /^(BEGIN:V|UID[:;]|DTSTART[:;])/m;

export default function UnreadableItem({ item, isFirst }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { reason } = item.details;
  const isDayUse = reason === "day_use";
  const [isOpen, setOpen] = useState(false);
  // It stays open if a more urgent item arrives above it, so that nothing typed is lost.
  if (isFirst && !isDayUse && !isOpen) setOpen(true);
  const raw = <RawText text={item.text} tall={isOpen} />;
  // A calendar's own text means little to a person.
  const original = CALENDAR_TEXT.test(item.text) ? (
    <Fold title={t("inbox.unreadable.calendarText")}>{raw}</Fold>
  ) : item.text ? (
    raw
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
          <Explained means={t("inbox.unreadable.fillInMeans")}>
            <Button
              icon="pencil-outline"
              label={t("inbox.unreadable.fillIn")}
              onPress={() => setOpen(true)}
            />
          </Explained>
          <DiscardAnswer item={item} isExplained />
        </>
      )}
    </ItemCard>
  );
}
