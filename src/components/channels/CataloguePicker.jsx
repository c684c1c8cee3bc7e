import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { searchChannels } from "../../../rules/channelSearch.js";
import Button from "../Button";
import TextField from "../fields/TextField";
import Text from "../Text";
import CatalogueRow from "./CatalogueRow";

const COMMON = 10;

export default function CataloguePicker({ entries, channels }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const [showsAll, setShowsAll] = useState(false);
  const named = entries.slice(0, -1);
  const found = searchChannels(named, query);
  const shown = showsAll ? found : found.slice(0, COMMON);

  function search(text) {
    setQuery(text);
    setShowsAll(false);
  }

  const connectedAs = useCallback(
    ({ code }) => code !== "other" && channels.find((it) => it.code === code),
    [channels],
  );
  const pick = useCallback(
    (entry) => {
      const channel = connectedAs(entry);
      if (channel) navigation.navigate("Channel", { id: channel.id });
      else navigation.push("ConnectChannel", { code: entry.code });
    },
    [connectedAs, navigation],
  );
  const rowOf = (entry) => (
    <CatalogueRow
      key={entry.code}
      entry={entry}
      isConnected={Boolean(connectedAs(entry))}
      onPick={pick}
    />
  );

  return (
    <>
      <TextField
        kind="search"
        label={t("channels.picker.search", { count: named.length })}
        placeholder={t("channels.picker.example")}
        value={query}
        onChange={search}
      />
      {shown.map(rowOf)}
      {found.length > shown.length && (
        <Button
          kind="secondary"
          icon="chevron-down"
          label={t("channels.picker.showAll", { count: found.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Text variant="label" muted role="status">
        {t(
          found.length > 0
            ? "channels.picker.notListed"
            : "channels.picker.noMatch",
        )}
      </Text>
      {rowOf(entries.at(-1))}
    </>
  );
}
