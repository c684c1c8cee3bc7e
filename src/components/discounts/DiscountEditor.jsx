import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { discountSchema } from "../../../rules/discounts.js";
import { useAction } from "../../lib/action";
import {
  createDiscount,
  deleteDiscount,
  updateDiscount,
} from "../../lib/api/sales";
import { confirm, toast } from "../../lib/feedback";
import { fieldParts } from "../../lib/clashes/mergeRecord";
import { useRecordForm } from "../../lib/clashes/recordForm";
import Banner from "../Banner";
import Button from "../Button";
import FormError from "../fields/FormError";
import Page from "../Page";
import DiscountClashes from "./DiscountClashes";
import DiscountConditions from "./DiscountConditions";
import DiscountOffer from "./DiscountOffer";

// These fields are merged as groups: one person's start with another's end is a period that neither entered.
const PARTS = fieldParts({
  name: ["name"],
  period: ["kind", "startDate", "endDate"],
  value: ["valueType", "value"],
  active: ["active"],
  minNights: ["minNights"],
  daysBeforeMin: ["daysBeforeMin"],
  weekdays: ["weekdays"],
  roomIds: ["roomIds"],
  channelIds: ["channelIds"],
});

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

  const kind = {
    schemaOf: (saved) => discountSchema(rooms, saved),
    valuesOf: (details) => details,
    inputOf: (values) => values,
    partsOf: () => PARTS,
    create: createDiscount,
    update: updateDiscount,
  };
  const { form, seen, elsewhere } = useRecordForm(kind, discount, {
    startsUnsaved: isSuggested,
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
      <DiscountClashes form={form} elsewhere={elsewhere} />
      <DiscountOffer form={form} rooms={rooms} />
      <DiscountConditions form={form} rooms={rooms} saved={seen ?? discount} />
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
