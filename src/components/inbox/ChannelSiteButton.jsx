import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useCatalogueEntry } from "../../lib/api/catalogue";
import { toastError } from "../../lib/feedback";
import Button from "../Button";
import Row from "../Row";

/** Opens the page where the owner closes nights, if the catalogue knows it. A brand's is its seller's. */
export default function ChannelSiteButton({ code, channel }) {
  const { t } = useTranslation();
  const entryOf = useCatalogueEntry();
  const { calendarPage, partnerSite } =
    entryOf(entryOf(code)?.via ?? code) ?? {};
  const address = calendarPage ?? partnerSite;
  if (!address) return null;
  const label = t(`inbox.byHand.${calendarPage ? "openCalendar" : "openSite"}`);
  return (
    <Row>
      <Button
        kind="secondary"
        icon="open-in-new"
        label={label}
        accessibilityLabel={`${label}: ${channel}`}
        onPress={() => Linking.openURL(address).catch(toastError)}
      />
    </Row>
  );
}
