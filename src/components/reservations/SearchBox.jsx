import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIMITS } from "../../../rules/limits.js";
import styles from "../../styles/reservations/SearchBox.styles";
import Input from "../fields/Input";
import Icon from "../Icon";
import IconButton from "../IconButton";

export default function SearchBox({ value, onChange, style }) {
  const { t } = useTranslation();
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
