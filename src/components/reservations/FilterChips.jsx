import { useTranslation } from "react-i18next";
import { STATUSES } from "../../../rules/status.js";
import { useChannelName } from "../../lib/api/catalogue";
import { useChannelNames } from "../../lib/api/reservations";
import Chip from "../Chip";
import ChipTray from "../ChipTray";

export default function FilterChips({ channel, status, onChange }) {
  const { t } = useTranslation();
  const channelName = useChannelName();
  const { data: channels = [] } = useChannelNames();

  const channelChoices = [
    ["direct", t("common.direct")],
    ...channels.map(({ id, code, displayName }) => [
      id,
      channelName(code, displayName),
    ]),
  ];
  // Settlement also links to the stays of a channel that has been removed.
  if (channel && !channelChoices.some(([id]) => id === channel)) {
    channelChoices.unshift([channel, t("desk.list.removedChannel")]);
  }

  const chips = (field, chosen, choices) =>
    choices.map(([value, label]) => ({
      key: value,
      label,
      selected: value === chosen,
      onPress: () =>
        onChange({ [field]: value === chosen ? undefined : value }),
    }));
  const all = [
    ...chips("channel", channel, channelChoices),
    ...chips(
      "status",
      status,
      STATUSES.map((each) => [each, t(`status.${each}`)]),
    ),
  ];

  return (
    <ChipTray label={t("desk.list.filters")}>
      <Chip
        label={t("common.all")}
        selected={!channel && !status}
        onPress={() => onChange({ channel: undefined, status: undefined })}
      />
      {/* Chosen chips lead, so that no filter is at work out of sight. */}
      {all
        .sort((a, b) => b.selected - a.selected)
        .map(({ key, ...chip }) => (
          <Chip key={key} {...chip} />
        ))}
    </ChipTray>
  );
}
