import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { currencyLabel, searchCurrencies } from "../../lib/fields/currencies";
import styles from "../../styles/fields/CurrencyDialog.styles";
import Dialog from "../Dialog";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";
import TextField from "./TextField";

export default function CurrencyDialog({ title, chosen, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState("");
  const found = searchCurrencies(query);
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        kind="search"
        label={t("account.currency.search")}
        value={query}
        onChange={setQuery}
      />
      <View role="radiogroup" aria-label={title}>
        {found.map((code) => (
          <Touchable
            key={code}
            role="radio"
            selected={code === chosen}
            onPress={() => onPick(code)}
            style={styles.row}
          >
            <Text style={styles.name}>
              {currencyLabel(code, i18n.language)}
            </Text>
            {code === chosen && <Icon name="check" size={18} />}
          </Touchable>
        ))}
      </View>
      {found.length === 0 && (
        <Text muted role="status">
          {t("account.currency.noMatch")}
        </Text>
      )}
    </Dialog>
  );
}
