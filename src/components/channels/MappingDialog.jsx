import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { mappingSchema } from "../../../rules/channels.js";
import { useChannelWrites } from "../../lib/api/channels";
import { guideSteps } from "../../lib/channels/words";
import { useForm } from "../../lib/form";
import Banner from "../Banner";
import ChoiceField from "../fields/ChoiceField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";
import Text from "../Text";
import ActionButton from "./ActionButton";
import LinkField from "./LinkField";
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
    onSubmit: (details) => saveMapping(channel.id, id, details),
    onSaved: onClose,
  });
  const chosenId = useWatch({ control: form.control, name: "roomId" });
  const isRoom = chosenId !== null;
  const isCorrected = Boolean(id) && chosenId !== roomId;
  const nameOf = (wanted) => rooms.find((room) => room.id === wanted)?.name;
  const correction = !roomId ? "toRoom" : isRoom ? "moves" : "notARoom";

  return (
    <FormDialog
      title={t(id ? "channels.mapping.edit" : "channels.mapping.add")}
      form={form}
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
      {isCorrected && (
        <Banner
          tone="warning"
          message={t(`channels.mapping.correction.${correction}`, {
            from: nameOf(roomId),
            to: nameOf(chosenId),
          })}
        >
          {!isRoom && feedUrl ? (
            <Text>{t("channels.mapping.correction.dropsLink")}</Text>
          ) : null}
        </Banner>
      )}
      {isRoom && takesLinks && (
        <>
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
