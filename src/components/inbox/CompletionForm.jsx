import { useNavigation } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useResolve } from "../../lib/api/inbox";
import { useChannelNames } from "../../lib/api/reservations";
import { useRooms } from "../../lib/api/rooms";
import { UnsavedItems } from "../../lib/channels/unsavedItems";
import { useForm } from "../../lib/form";
import {
  answerOf,
  asksChannel,
  asksUnits,
  formSchemaOf,
  MESSAGE_KINDS,
  valuesFound,
} from "../../lib/inbox/completion";
import { useProperty } from "../../lib/propertyTime";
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

/** What the reader found, for the owner to complete. `children` stand above the fields that are typed. */
export default function CompletionForm({ item, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useProperty();
  const { data: rooms = [] } = useRooms();
  const { data: channels } = useChannelNames();
  const resolve = useResolve(item);
  const form = useForm({
    schema: formSchemaOf(item),
    defaultValues: valuesFound(item, currency),
    toInput: answerOf,
    onSubmit: (answer) => resolve("complete", answer, t("common.saved")),
  });
  const unsaved = useContext(UnsavedItems);
  const { isDirty } = form.formState;
  useEffect(() => {
    if (isDirty) unsaved.add(item.id);
    return () => void unsaved.delete(item.id);
  }, [unsaved, isDirty, item.id]);

  const kind = useWatch({ control: form.control, name: "kind" });
  const cancels = kind === "cancelled";
  const code = item.report?.roomCode;
  const field = (name) => ({
    form,
    name,
    label: t(`inbox.unreadable.${name}`),
  });

  return (
    <>
      {asksChannel(item) && <ChannelChoice {...field("channelId")} />}
      {asksChannel(item) && channels?.length === 0 && (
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
        options={MESSAGE_KINDS.map((value) => ({
          value,
          label: t(`inbox.messageKinds.${value}`),
        }))}
      />
      <ChoiceField
        {...field("roomId")}
        hint={code && t("inbox.unreadable.roomHint", { code })}
        options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {asksUnits(item) && !cancels && (
        <NumberField
          {...field("units")}
          hint={t("inbox.unreadable.unitsHint")}
        />
      )}
      <DateRangeField
        form={form}
        names={["checkIn", "checkOut"]}
        labels={[t("inbox.unreadable.checkIn"), t("inbox.unreadable.checkOut")]}
      />
      {children}
      <TextField
        {...field("externalId")}
        kind="code"
        hint={t("inbox.unreadable.externalIdHint")}
      />
      {!cancels && (
        <>
          <Row equal>
            <TextField {...field("guestName")} />
            <TextField {...field("guestPhone")} kind="phone" />
          </Row>
          <Row equal>
            <NumberField {...field("adults")} />
            <NumberField {...field("children")} />
          </Row>
          <Row equal>
            <MoneyField {...field("amount")} />
            {!asksUnits(item) && (
              <NumberField {...field("units")} placeholder="1" />
            )}
          </Row>
        </>
      )}
      <Text variant="caption">{t("inbox.unreadable.answersMean")}</Text>
      <FormError form={form} />
      <Row wrap>
        <Button
          kind={cancels ? "danger" : "primary"}
          label={t(kind ? `inbox.unreadable.save.${kind}` : "common.save")}
          needsServer
          loading={form.busy}
          onPress={form.submit}
        />
        <DiscardAnswer item={item} />
      </Row>
    </>
  );
}
