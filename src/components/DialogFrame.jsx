import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { Surface } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "../styles/DialogFrame.styles";
import FormScroll from "./FormScroll";
import IconButton from "./IconButton";
import Row from "./Row";
import Text from "./Text";

// React Native's Modal, unlike Paper's, holds the focus and answers Escape and Android's back button.
export default function DialogFrame({
  title,
  onClose,
  actions,
  dark,
  closeButton = true,
  above,
  children,
}) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={styles.outside}
          />
          <Surface elevation={0} style={[styles.card, dark && styles.dark]}>
            <Row style={styles.header}>
              <Text
                variant="title"
                role="heading"
                aria-level={2}
                style={[styles.title, dark && styles.onDark]}
              >
                {title}
              </Text>
              {closeButton && (
                <IconButton
                  icon="close"
                  label={t("common.close")}
                  onDark={dark}
                  onPress={onClose}
                />
              )}
            </Row>
            <FormScroll
              style={styles.scroll}
              contentContainerStyle={[styles.body, dark && styles.darkBody]}
            >
              {children}
            </FormScroll>
            {Boolean(actions) && (
              <Row wrap style={styles.actions}>
                {actions}
              </Row>
            )}
          </Surface>
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}
