import {
  DIRECT_DEFAULTS,
  DIRECT_SOURCES,
} from "../../../rules/reservations.js";
import { useChannelNames } from "../../lib/api/reservations";
import { valueText } from "../../lib/stay/history";
import { BY_HAND_DEFAULTS } from "../../lib/offline/overlay";
import ChannelChoice from "../channels/ChannelChoice";
import ChoiceField from "../fields/ChoiceField";

const ICONS = { phone: "phone-outline", onsite: "walk", channel: "web" };

/** Where the booking came from. Only a new one can be recorded as a channel's. */
export default function SourceFields({ form, values, editing, field, words }) {
  const { data: channels = [] } = useChannelNames();
  const isChannels = values.source === "channel";
  const offersChannel = isChannels || (!editing && channels.length > 0);
  const sources = [...DIRECT_SOURCES, ...(offersChannel ? ["channel"] : [])];

  /** Fields that still have the old source's default take the new source's. */
  function switchDefaults(source) {
    if ((source === "channel") === isChannels) return;
    const [from, to] = isChannels
      ? [BY_HAND_DEFAULTS, DIRECT_DEFAULTS]
      : [DIRECT_DEFAULTS, BY_HAND_DEFAULTS];
    for (const name of Object.keys(BY_HAND_DEFAULTS)) {
      if (form.getValues(name) === from[name]) form.setValue(name, to[name]);
    }
    if (channels.length === 1) form.setValue("channelId", channels[0].id);
  }

  return (
    <>
      <ChoiceField
        {...field("source")}
        onChange={switchDefaults}
        options={sources.map((value) => ({
          value,
          label: valueText("source", value, words),
          icon: ICONS[value],
        }))}
      />
      {isChannels && (
        <ChannelChoice form={form} label={words.t("desk.form.whichChannel")} />
      )}
    </>
  );
}
