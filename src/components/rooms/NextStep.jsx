import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { api } from "../../lib/api/client";
import Banner from "../Banner";

/** Leads a new owner on from the rooms, until a channel is connected. */
export default function NextStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useQuery({
    queryKey: ["channels", "count"],
    queryFn: async () => (await api.get("/channels")).items.length,
  });
  return (
    count === 0 && (
      <Banner
        message={t("rooms.nextStep")}
        action={{
          label: t("rooms.connect"),
          onPress: () => navigation.navigate("ConnectChannel"),
        }}
      />
    )
  );
}
