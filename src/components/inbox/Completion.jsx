import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { teaches } from "../../lib/inbox/completion";
import styles, { BESIDE_FROM } from "../../styles/inbox/Completion.styles";
import Fact from "../channels/Fact";
import Fold from "../Fold";
import CompletionForm from "./CompletionForm";
import Original from "./Original";
import RawText from "./RawText";

/** The original message and its form: side by side, or on a narrow screen the message above and again inside the form. */
export default function Completion({ item }) {
  const { t } = useTranslation();
  const isBeside = useWindowDimensions().width >= BESIDE_FROM;
  return (
    <View style={[styles.parts, isBeside && styles.beside]}>
      <View style={[styles.part, isBeside && styles.original]}>
        <Original item={item} tall />
        {teaches(item) && (
          <Fact icon="school-outline">{t("inbox.unreadable.learns")}</Fact>
        )}
      </View>
      <View style={[styles.part, isBeside && styles.form]}>
        <CompletionForm item={item}>
          {!isBeside && Boolean(item.text) && (
            <View style={styles.again}>
              <Fold title={t("inbox.unreadable.textAgain")}>
                <RawText text={item.text} tall />
              </Fold>
            </View>
          )}
        </CompletionForm>
      </View>
    </View>
  );
}
