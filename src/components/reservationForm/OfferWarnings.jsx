import { useTranslation } from "react-i18next";
import Banner from "../Banner";

export default function OfferWarnings({ warnings }) {
  const { t } = useTranslation();
  const texts = warnings.map(({ code, ...facts }) =>
    t(`desk.warning.${code}`, { replace: facts }),
  );
  return [...new Set(texts)].map((text) => (
    <Banner key={text} tone="warning" message={text} />
  ));
}
