import { memo } from "react";
import { useTranslation } from "react-i18next";
import { STATUSES } from "../../../rules/status.js";
import { useChannelName } from "../../lib/api/catalogue";
import { useChannelNames } from "../../lib/api/reservations";
import { useFormat } from "../../lib/format";
import Chip from "../Chip";
import ChipTray from "../ChipTray";

function rangeLabel({ from, to }, t, format) {
  if (!to) return t("desk.strip.from", { date: format.shortDay(from) });
  if (!from) return t("desk.strip.until", { date: format.shortDay(to) });
  return from === to
    ? format.day(from)
    : `${format.shortDay(from)} – ${format.shortDay(to)}`;
}

// A press draws again only the chips that it changes.
const Choice = memo(function Choice({ field, value, onChange, ...chip }) {
  const toggle = () => onChange({ [field]: chip.selected ? undefined : value });
  return <Chip {...chip} onPress={toggle} />;
});

export default function FilterChips({ filter, onChange, style }) {
  const { from, to, channel, status, unpaid } = filter;
  const { t } = useTranslation();
  const format = useFormat();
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
      field,
      value,
      label,
      selected: value === chosen,
    }));
  const all = [
    ...chips("unpaid", unpaid, [[true, t("desk.list.unpaid")]]),
    ...chips("channel", channel, channelChoices),
    ...chips(
      "status",
      status,
      STATUSES.map((each) => [each, t(`status.${each}`)]),
    ),
  ];

  return (
    <ChipTray label={t("desk.list.filters")} style={style}>
      {Boolean(from || to) && (
        <Chip
          selected
          icon="close"
          label={rangeLabel(filter, t, format)}
          onPress={() => onChange({ from: undefined, to: undefined })}
        />
      )}
      <Chip
        label={t("common.all")}
        selected={!channel && !status && !unpaid}
        onPress={() =>
          onChange({ channel: undefined, status: undefined, unpaid: undefined })
        }
      />
      {/* Chosen chips lead, so that no filter is at work out of sight. */}
      {all
        .sort((a, b) => b.selected - a.selected)
        .map((chip) => (
          <Choice key={chip.value} {...chip} onChange={onChange} />
        ))}
    </ChipTray>
  );
}
