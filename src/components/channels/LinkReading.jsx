import { useTranslation } from "react-i18next";
import { useCatalogueEntry, useChannelName } from "../../lib/api/catalogue";
import { foundText, syncProblemText } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import { errorText } from "../../lib/i18n";
import Banner from "../Banner";
import Text from "../Text";

/** What a pasted link gave, or why it gave nothing. */
export default function LinkReading({ check }) {
  const { t } = useTranslation();
  const format = useFormat();
  const entryOf = useCatalogueEntry();
  const nameOf = useChannelName();
  const { data, error } = check;

  if (check.isFetching || check.isPending) {
    return (
      <Banner
        tone="neutral"
        icon="timer-sand"
        message={t("channels.link.reading")}
      />
    );
  }
  if (error || !data.ok) {
    return (
      <Banner
        tone="danger"
        title={t("channels.link.failed")}
        message={
          error
            ? errorText(error)
            : syncProblemText(data.problem.code, data.problem.message)
        }
        action={{ label: t("common.retry"), onPress: () => check.refetch() }}
      />
    );
  }
  const { found, upcoming, usedBy, isOtherChannel } = data;
  if (usedBy)
    return <Banner tone="warning" message={t("errors.link_in_use", usedBy)} />;

  const isMisplaced = isOtherChannel && entryOf(found.dialect);
  return (
    <Banner
      tone={isMisplaced ? "warning" : "success"}
      title={
        isMisplaced
          ? t("channels.link.otherChannel", { channel: nameOf(found.dialect) })
          : t("channels.link.works")
      }
      message={foundText(found)}
    >
      {upcoming
        .slice(0, 3)
        .map(({ checkIn, checkOut, guestName, code }, index) => (
          <Text key={index} variant="caption">
            {[format.range(checkIn, checkOut), guestName ?? code]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        ))}
    </Banner>
  );
}
