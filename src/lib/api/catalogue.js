import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { HOUR_MS } from "../../../rules/dates.js";
import { api } from "./client";

export const fetchCatalogue = async () => (await api.get("/catalogue")).items;

export const useCatalogue = () =>
  useQuery({
    queryKey: ["catalogue"],
    queryFn: fetchCatalogue,
    staleTime: HOUR_MS,
  });

/** Gives `(code) => entry`, which is undefined until the catalogue is known. */
export function useCatalogueEntry() {
  const { data: entries } = useCatalogue();
  return (code) => entries?.find((entry) => entry.code === code);
}

/** Gives `(code, displayName?) => name`: the owner's own name for it, else the catalogue's in `language`. */
export const channelNamer = (entries, language) => (code, displayName) => {
  const entry = entries?.find((it) => it.code === code);
  const isOwnName = ![entry?.name, entry?.nameKo].includes(displayName);
  if (!entry || (displayName && isOwnName)) return displayName ?? code;
  return (language === "ko" && entry.nameKo) || entry.name;
};

export const useChannelName = () =>
  channelNamer(useCatalogue().data, useTranslation().i18n.language);
