import { useTranslation } from "react-i18next";
import { currencyDigits } from "../../../rules/money.js";
import { moneyText } from "../../lib/fields/numberText";
import { useProperty } from "../../lib/propertyTime";
import NumberField from "./NumberField";

/** The value is in the currency's smallest unit. */
export default function MoneyField(props) {
  const { i18n } = useTranslation();
  const { currency } = useProperty();
  return (
    <NumberField
      text={moneyText(currency)}
      decimal={currencyDigits(currency) > 0}
      suffix={currency === "KRW" && i18n.language === "ko" ? "원" : currency}
      {...props}
    />
  );
}
