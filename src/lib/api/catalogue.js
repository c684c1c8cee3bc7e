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
export const entryFinder = (entries) => (code) =>
  entries?.find((entry) => entry.code === code);

export const useCatalogueEntry = () => entryFinder(useCatalogue().data);

/** Gives `(code, displayName?) => name`: the owner's own name for it, else the catalogue's in `language`. */
export const channelNamer = (entries, language) => (code, displayName) => {
  const entry = entryFinder(entries)(code);
  const isOwnName = ![entry?.name, entry?.nameKo].includes(displayName);
  if (!entry || (displayName && isOwnName)) return displayName ?? code;
  return (language === "ko" && entry.nameKo) || entry.name;
};

export const useChannelName = () =>
  channelNamer(useCatalogue().data, useTranslation().i18n.language);
