import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { channelNamer, entryFinder, useCatalogue } from "../lib/api/catalogue";
import { inkOn } from "../lib/contrast";
import styles from "../styles/ChannelBadge.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

const DIRECT_ICONS = { phone: "phone", onsite: "walk" };

/** A stay sold through another brand wears that brand, and names both. Without `code` it is a direct stay. */
function Badge({
  code,
  soldVia,
  source,
  name,
  showName,
  size = 28,
  words: { t, channelOf: entryOf, channelName: nameOf },
}) {
  const brand = code && soldVia !== code && entryOf(soldVia);
  const entry = brand || entryOf(code);
  const ownName = code
    ? nameOf(code, name)
    : (name ??
      t(source in DIRECT_ICONS ? `source.${source}` : "common.direct"));
  const fullName = brand ? `${nameOf(soldVia)} (${ownName})` : ownName;
  const background = code ? (entry?.color ?? colors.muted) : colors.tray;
  const initials = entry?.initials ?? ownName.slice(0, 2).toUpperCase();
  const fontSize = size * (initials.length > 2 ? 0.33 : 0.41);

  const mark = (
    <View
      {...(showName
        ? { "aria-hidden": true }
        : { accessible: true, role: "img", "aria-label": fullName })}
      style={[
        styles.mark,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: background,
        },
      ]}
    >
      {code ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.initials,
            { fontSize, lineHeight: size, color: inkOn(background) },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <Icon
          name={DIRECT_ICONS[source] ?? "home"}
          size={Math.round(size * 0.6)}
          color={colors.navy}
        />
      )}
    </View>
  );
  if (!showName) return mark;
  return (
    <View style={styles.named}>
      {mark}
      <Text variant="label" numberOfLines={1}>
        {fullName}
      </Text>
    </View>
  );
}

function WithOwnWords(props) {
  const { t, i18n } = useTranslation();
  const { data: catalogue } = useCatalogue();
  const channelOf = entryFinder(catalogue);
  const channelName = channelNamer(catalogue, i18n.language);
  return <Badge {...props} words={{ t, channelOf, channelName }} />;
}

/** A long list passes its `words`, so that each row need not watch the catalogue. */
export default function ChannelBadge(props) {
  return props.words ? <Badge {...props} /> : <WithOwnWords {...props} />;
}
