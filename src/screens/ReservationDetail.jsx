import { useTranslation } from "react-i18next";
import StayDetail from "../components/stay/StayDetail";
import Screen from "../components/Screen";
import { useSeenOnOpening } from "../lib/alerts/unseen";
import { useIsPainted } from "../lib/layout";

export default function ReservationDetail({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  useSeenOnOpening(useIsPainted() ? id : null);
  return (
    <Screen title={t("screens.ReservationDetail")}>
      <StayDetail key={id} id={id} />
    </Screen>
  );
}
