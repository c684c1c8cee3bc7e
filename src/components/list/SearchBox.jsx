import { memo, startTransition, useOptimistic } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIMITS } from "../../../rules/limits.js";
import styles from "../../styles/list/SearchBox.styles";
import Input from "../fields/Input";
import Icon from "../Icon";
import IconButton from "../IconButton";

/** A typed letter shows at once. The list follows in a transition, which the next letter interrupts. */
function SearchBox({ value: searched, onChange: onSearch, style }) {
  const { t } = useTranslation();
  const [value, showValue] = useOptimistic(searched);
  const onChange = (text) =>
    startTransition(() => {
      showValue(text);
      onSearch(text);
    });
  return (
    <View style={style}>
      <Input
        label={t("desk.list.search")}
        placeholder={t("desk.list.searchHint")}
        inputMode="search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.search}
        value={value}
        onChangeText={onChange}
        style={styles.input}
        contentStyle={[styles.text, value !== "" && styles.besideClear]}
      />
      <View style={[styles.side, styles.start]}>
        <Icon name="magnify" />
      </View>
      {value !== "" && (
        <View style={[styles.side, styles.end]}>
          <IconButton
            icon="close"
            label={t("desk.list.clearSearch")}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}

export default memo(SearchBox);
