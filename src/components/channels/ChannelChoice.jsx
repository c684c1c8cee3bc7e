import { useChannelName } from "../../lib/api/catalogue";
import { useChannelNames } from "../../lib/api/reservations";
import ChoiceField from "../fields/ChoiceField";

/** A form's `channelId`, from the connected channels. With `noneLabel` it may stay null. */
export default function ChannelChoice({ noneLabel, ...field }) {
  const { data: channels = [] } = useChannelNames();
  const nameOf = useChannelName();
  if (channels.length === 0) return null;

  const names = channels.map(({ code, displayName }) =>
    nameOf(code, displayName),
  );
  const options = channels.map(({ id, externalAccount }, index) => {
    const name = names[index];
    const isShared = names.indexOf(name) !== names.lastIndexOf(name);
    return {
      value: id,
      label:
        isShared && externalAccount ? `${name} · ${externalAccount}` : name,
    };
  });
  if (noneLabel) options.unshift({ value: null, label: noneLabel });
  return <ChoiceField name="channelId" options={options} {...field} />;
}
