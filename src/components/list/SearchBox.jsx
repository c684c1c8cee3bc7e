import { memo, startTransition, useOptimistic } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { LIMITS } from "../../../rules/limits.js";
import styles from "../../styles/list/SearchBox.styles";
import { colors } from "../../styles/theme";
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
      {/* It has no label to float, and Paper's input would slow each key. */}
      <TextInput
        aria-label={t("desk.list.search")}
        placeholder={t("desk.list.searchHint")}
        placeholderTextColor={colors.placeholder}
        inputMode="search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.search}
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChange}
        style={[styles.input, value !== "" && styles.besideClear]}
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
