import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toastError } from "../../lib/feedback";
import { chooseLanguage, LANGUAGES } from "../../lib/i18n";
import styles from "../../styles/account/Entrance.styles";
import { headerGradient } from "../../styles/theme";
import Button from "../Button";
import Card from "../Card";
import FormScroll from "../FormScroll";
import Text from "../Text";
import Svg, { Path } from "react-native-svg";
import { LOGO } from "../../styles/logo";

function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO.map((shape) => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}

/** The frame of the screens that come before the desk. */
export default function Entrance({ title, intro, children }) {
  const { t, i18n } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const other = LANGUAGES.find(({ value }) => value !== i18n.language);
  return (
    <LinearGradient
      {...headerGradient}
      style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FormScroll contentContainerStyle={styles.column}>
          <View style={styles.brand}>
            <Logo size={72} />
            <Text variant="display" style={styles.name}>
              {t("common.appName")}
            </Text>
            <Text style={styles.tagline}>{t("account.tagline")}</Text>
          </View>
          <Card role="main" style={styles.card}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {Boolean(intro) && <Text muted>{intro}</Text>}
            {children}
          </Card>
          <Button
            kind="onDark"
            icon="translate"
            label={other.label}
            onPress={() => chooseLanguage(other.value).catch(toastError)}
            style={styles.language}
          />
        </FormScroll>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
