import { useNavigation } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { isDate } from "../../../rules/dates.js";
import { completionSchema } from "../../../rules/inbox.js";
import { useChannels } from "../../lib/api/channels";
import { useResolve } from "../../lib/api/inbox";
import { useRooms } from "../../lib/api/rooms";
import { UnsavedItems } from "../../lib/channels/unsavedItems";
import { useForm } from "../../lib/form";
import { useProperty } from "../../lib/today";
import Banner from "../Banner";
import Button from "../Button";
import ChannelChoice from "../channels/ChannelChoice";
import ChoiceField from "../fields/ChoiceField";
import DateRangeField from "../fields/DateRangeField";
import FormError from "../fields/FormError";
import MoneyField from "../fields/MoneyField";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import Row from "../Row";
import Text from "../Text";
import DiscardAnswer from "./DiscardAnswer";

function valuesFound({ report, details, channelId }, currency) {
  const found = report ?? {};
  const { checkIn, checkOut } = found;
  return {
    channelId,
    kind: found.kind ?? "booked",
    externalId: found.externalId ?? "",
    roomId: details.roomId ?? null,
    checkIn: isDate(checkIn) ? checkIn : null,
    checkOut: isDate(checkOut) && checkOut !== checkIn ? checkOut : null,
    guestName: found.guestName ?? "",
    guestPhone: found.guestPhone ?? "",
    adults: found.adults ?? null,
    children: found.children ?? null,
    amount:
      (found.currency ?? currency) === currency ? (found.amount ?? null) : null,
  };
}

/** What the reader found, for the owner to complete. */
export default function CompletionForm({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useProperty();
  const { data: rooms = [] } = useRooms();
  const { data: channels } = useChannels();
  const resolve = useResolve(item);
  const form = useForm({
    schema: completionSchema,
    defaultValues: valuesFound(item, currency),
    onSubmit: (values) => resolve("complete", values, t("common.saved")),
  });
  const unsaved = useContext(UnsavedItems);
  const { isDirty } = form.formState;
  useEffect(() => {
    if (isDirty) unsaved.add(item.id);
    return () => void unsaved.delete(item.id);
  }, [unsaved, isDirty, item.id]);

  const isBooking =
    useWatch({ control: form.control, name: "kind" }) === "booked";
  const asksChannel = !item.channelId && !item.details.isOwnList;
  const code = item.report?.roomCode;
  const field = (name) => ({
    form,
    name,
    label: t(`inbox.unreadable.${name}`),
  });

  return (
    <>
      {asksChannel && <ChannelChoice {...field("channelId")} />}
      {asksChannel && channels?.length === 0 && (
        <Banner
          tone="warning"
          message={t("inbox.unreadable.needsChannel")}
          action={{
            label: t("channels.connect"),
            onPress: () => navigation.navigate("ConnectChannel"),
          }}
        />
      )}
      <ChoiceField
        {...field("kind")}
        options={["booked", "cancelled"].map((value) => ({
          value,
          label: t(`inbox.unreadable.${value}`),
        }))}
      />
      <ChoiceField
        {...field("roomId")}
        hint={code && t("inbox.unreadable.roomHint", { code })}
        options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateRangeField
        form={form}
        names={["checkIn", "checkOut"]}
        labels={[t("inbox.unreadable.checkIn"), t("inbox.unreadable.checkOut")]}
      />
      <TextField
        {...field("externalId")}
        kind="code"
        hint={t("inbox.unreadable.externalIdHint")}
      />
      {isBooking && (
        <>
          <Row equal>
            <TextField {...field("guestName")} />
            <TextField {...field("guestPhone")} kind="phone" />
          </Row>
          <Row equal>
            <NumberField {...field("adults")} />
            <NumberField {...field("children")} />
          </Row>
          <MoneyField {...field("amount")} />
        </>
      )}
      <Text variant="caption">{t("inbox.unreadable.answersMean")}</Text>
      <FormError form={form} />
      <Row wrap>
        <Button
          kind={isBooking ? "primary" : "danger"}
          label={t(
            isBooking
              ? "inbox.unreadable.save"
              : "inbox.held.applyCancellation",
          )}
          needsServer
          loading={form.busy}
          onPress={form.submit}
        />
        <DiscardAnswer item={item} />
      </Row>
    </>
  );
}
