import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { mayOfferNoLink } from "../../lib/channels/links";
import SwitchField from "../fields/SwitchField";
import LinkField from "./LinkField";

/** A room's calendar link in the connect form. A room that may have none can be sold without. */
export default function RoomLink({ form, code, room }) {
  const { t } = useTranslation();
  const name = `mappings.${room.id}.feedUrl`;
  const typed = useWatch({ control: form.control, name });
  return (
    <>
      <LinkField
        {...{ form, name, code }}
        label={t("channels.form.linkOf", { room: room.name })}
      />
      {mayOfferNoLink(code, room) && !typed?.trim() && (
        <SwitchField
          form={form}
          name={`mappings.${room.id}.isSoldWithoutLink`}
          label={t("channels.noLink.sold", { room: room.name })}
        />
      )}
    </>
  );
}
