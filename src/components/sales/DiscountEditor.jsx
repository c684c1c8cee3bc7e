import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { discountSchema } from "../../../rules/discounts.js";
import { useAction } from "../../lib/action";
import { deleteDiscount, saveDiscount } from "../../lib/api/sales";
import { confirm, toast } from "../../lib/feedback";
import { useForm } from "../../lib/form";
import Banner from "../Banner";
import Button from "../Button";
import FormError from "../fields/FormError";
import Page from "../Page";
import DiscountConditions from "./DiscountConditions";
import DiscountOffer from "./DiscountOffer";

/** `discount` is a saved one if it has an id, else what the form starts with. */
export default function DiscountEditor({ discount, rooms, isSuggested }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const { id } = discount;

  function finish(message) {
    navigation.popTo("Discounts");
    toast(message);
    queries.invalidateQueries({ queryKey: ["discounts"] });
  }

  const form = useForm({
    schema: discountSchema(rooms, id && discount),
    defaultValues: discount,
    onSubmit: (details) => saveDiscount(id, details),
    onSaved: () => finish(t("common.saved")),
  });

  const removal = useAction(async () => {
    const isSure = await confirm({
      title: t("sales.discounts.deleteTitle", { name: discount.name }),
      message: t("sales.discounts.keepsPrices"),
      confirmLabel: t("common.delete"),
      danger: true,
    });
    if (!isSure) return;
    form.reset();
    await deleteDiscount(id);
    finish(t("sales.discounts.deleted"));
  });

  return (
    <Page
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t("common.save")}
            loading={form.busy}
            needsServer
            onPress={form.submit}
          />
        </>
      }
    >
      {isSuggested && <Banner message={t("sales.discounts.draftNote")} />}
      <DiscountOffer form={form} rooms={rooms} />
      <DiscountConditions form={form} rooms={rooms} saved={discount} />
      {Boolean(id) && (
        <Button
          kind="secondary"
          icon="delete-outline"
          label={t("common.delete")}
          loading={removal.busy}
          needsServer
          onPress={removal.run}
        />
      )}
    </Page>
  );
}
