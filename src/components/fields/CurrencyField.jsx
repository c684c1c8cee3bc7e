import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CURRENCIES } from "../../../rules/money.js";
import { currencyLabel } from "../../lib/fields/currencies";
import styles from "../../styles/fields/CurrencyField.styles";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";
import CurrencyDialog from "./CurrencyDialog";
import Field from "./Field";
import FieldFrame from "./FieldFrame";

export default function CurrencyField({ label, ...binding }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Field {...binding}>
      {({ value, onChange, error }) => {
        const shown = currencyLabel(value, i18n.language);
        const hint =
          !CURRENCIES.includes(value) &&
          t("account.currency.madeUp", { value });
        return (
          <FieldFrame {...{ label, hint, error }}>
            <Touchable
              label={`${label}: ${shown}`}
              onPress={() => setOpen(true)}
              style={[styles.button, error && styles.wrong]}
            >
              <Text style={styles.name}>{shown}</Text>
              <Icon name="chevron-down" size={18} />
            </Touchable>
            {isOpen && (
              <CurrencyDialog
                title={label}
                chosen={value}
                onClose={() => setOpen(false)}
                onPick={(code) => {
                  setOpen(false);
                  onChange(code);
                }}
              />
            )}
          </FieldFrame>
        );
      }}
    </Field>
  );
}
