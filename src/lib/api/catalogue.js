import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { HOUR_MS } from "../../../rules/dates.js";
import { api } from "./client";

export const useCatalogue = () =>
  useQuery({
    queryKey: ["catalogue"],
    queryFn: async () => (await api.get("/catalogue")).items,
    staleTime: HOUR_MS,
  });

/** Gives `(code) => entry`, which is undefined until the catalogue is known. */
export function useCatalogueEntry() {
  const { data: entries } = useCatalogue();
  return (code) => entries?.find((entry) => entry.code === code);
}

/** Gives `(code, displayName?) => name`: the owner's own name for it, else the catalogue's in the language. */
export function useChannelName() {
  const entryOf = useCatalogueEntry();
  const { i18n } = useTranslation();
  return (code, displayName) => {
    const entry = entryOf(code);
    const isOwnName = ![entry?.name, entry?.nameKo].includes(displayName);
    if (!entry || (displayName && isOwnName)) return displayName ?? code;
    return (i18n.language === "ko" && entry.nameKo) || entry.name;
  };
}
