import { useTranslation } from "react-i18next";
import Empty from "../../components/Empty";
import Fab from "../../components/Fab";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import DiscountCard from "../../components/discounts/DiscountCard";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useDiscounts } from "../../lib/api/sales";

export default function Discounts({ navigation }) {
  const { t } = useTranslation();
  const query = useDiscounts();

  function list(discounts) {
    if (discounts.length === 0) {
      return (
        <Empty
          icon="sale"
          title={t("sales.discounts.empty")}
          message={t("sales.discounts.emptyHint")}
        />
      );
    }
    return (
      <>
        {[...discounts].reverse().map((discount) => (
          <DiscountCard
            key={discount.id}
            discount={discount}
            onPress={() =>
              navigation.navigate("EditDiscount", { id: discount.id })
            }
          />
        ))}
        <Text variant="caption">
          {`${t("sales.discounts.largestOnly")} ${t("sales.discounts.keepsPrices")}`}
        </Text>
      </>
    );
  }

  return (
    <Screen title={t("screens.Discounts")}>
      <Page onRefresh={query.refetch}>
        <QueryState query={query}>{list}</QueryState>
      </Page>
      <Fab
        label={t("sales.discounts.add")}
        needsServer
        onPress={() => navigation.navigate("NewDiscount")}
      />
    </Screen>
  );
}
