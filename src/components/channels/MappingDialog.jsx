import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { mappingSchema } from "../../../rules/channels.js";
import { useChannelWrites } from "../../lib/api/channels";
import { mayOfferNoLink } from "../../lib/channels/links";
import { guideSteps } from "../../lib/channels/words";
import { confirm } from "../../lib/feedback";
import { useForm } from "../../lib/form";
import ChoiceField from "../fields/ChoiceField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";
import ActionButton from "../ActionButton";
import LinkField from "./LinkField";
import NoLinkNote from "./NoLinkNote";
import Steps from "./Steps";

/** Adds or edits a mapping; a `mapping` without an id holds the starting values. */
export default function MappingDialog({
  channel,
  takesLinks,
  mapping,
  rooms,
  onClose,
}) {
  const { t } = useTranslation();
  const { saveMapping, removeMapping } = useChannelWrites();
  const { id, externalRoomCode, roomId, feedUrl } = mapping;
  const form = useForm({
    schema: mappingSchema,
    defaultValues: { externalRoomCode, roomId, feedUrl },
    toInput: (values) =>
      values.roomId ? values : { ...values, feedUrl: null },
    changesOnly: Boolean(id),
    onSubmit: (details) => saveMapping(channel.id, id, details),
    onSaved: onClose,
  });
  const chosenId = useWatch({ control: form.control, name: "roomId" });
  const isRoom = chosenId !== null;
  const chosen = rooms.find((room) => room.id === chosenId);

  /** Another room changes reservations, so it is said and agreed to first. */
  async function confirmAndSave() {
    if (!id || chosenId === roomId) return form.submit();
    const nameOf = (wanted) => rooms.find((room) => room.id === wanted)?.name;
    const say = (key) =>
      t(`channels.mapping.correction.${key}`, {
        code: externalRoomCode,
        from: nameOf(roomId),
        to: nameOf(chosenId),
      });
    const kind = !roomId ? "toRoom" : isRoom ? "moves" : "notARoom";
    const dropsLink = !isRoom && feedUrl ? [say("dropsLink")] : [];
    const agreed = await confirm({
      title: say(`${kind}.title`),
      message: [say(`${kind}.message`), ...dropsLink].join(" "),
      confirmLabel: say(`${kind}.confirm`),
      cancelLabel: t("common.back"),
    });
    if (agreed) await form.submit();
  }

  return (
    <FormDialog
      title={t(id ? "channels.mapping.edit" : "channels.mapping.add")}
      form={{ ...form, submit: confirmAndSave }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="externalRoomCode"
        kind="code"
        label={t("channels.mapping.code")}
        hint={t("channels.mapping.codeHint")}
      />
      <ChoiceField
        form={form}
        name="roomId"
        label={t("channels.mapping.room")}
        options={[
          ...rooms.map((room) => ({ value: room.id, label: room.name })),
          { value: null, label: t("channels.notARoom"), icon: "cancel" },
        ]}
      />
      {isRoom && takesLinks && (
        <>
          {mayOfferNoLink(channel.code, chosen) && !feedUrl && (
            <NoLinkNote rooms={[chosen]} />
          )}
          <LinkField
            form={form}
            name="feedUrl"
            code={channel.code}
            savedUrl={feedUrl}
            label={t("channels.routes.calendar")}
          />
          <Steps
            title={t("channels.link.whereToFind")}
            steps={guideSteps(channel.code, "find")}
          />
        </>
      )}
      {id ? (
        <ActionButton
          kind="quiet"
          label={t("channels.mapping.remove")}
          question={{
            title: t("channels.mapping.askRemove", { code: externalRoomCode }),
            message: t("channels.mapping.removeMeans"),
          }}
          act={() => removeMapping(id).then(onClose)}
        />
      ) : null}
    </FormDialog>
  );
}
