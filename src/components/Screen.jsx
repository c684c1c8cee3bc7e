import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import NavigationButton from "../navigation/NavigationButton";
import styles from "../styles/Screen.styles";
import { headerGradient } from "../styles/theme";
import OverbookedBar from "./alerts/OverbookedBar";
import OfflineBanner from "./offline/OfflineBanner";
import Text from "./Text";

export default function Screen({ title, subtitle, actions, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LinearGradient {...headerGradient} style={[sides, { paddingTop: top }]}>
        <View style={styles.header}>
          <NavigationButton />
          <View style={styles.titles}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" numberOfLines={1} style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      </LinearGradient>
      <OfflineBanner />
      <OverbookedBar />
      <View role="main" style={[styles.body, sides]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
