import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import styles from "../styles/ChipTray.styles";
import IconButton from "./IconButton";

export default function ChipTray({ label, style, children }) {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const [width, setWidth] = useState(0);
  const [chipsWidth, setChipsWidth] = useState(0);
  return (
    <View role="group" aria-label={label} style={[styles.tray, style]}>
      {isUnfolded ? (
        <View style={[styles.chips, styles.unfolded]}>{children}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onContentSizeChange={setChipsWidth}
        >
          {children}
        </ScrollView>
      )}
      {(isUnfolded || chipsWidth > width + 1) && (
        <IconButton
          icon={isUnfolded ? "chevron-up" : "chevron-down"}
          label={t(isUnfolded ? "common.fold" : "common.unfold", {
            name: label,
          })}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
}
