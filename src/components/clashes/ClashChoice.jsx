import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styles from "../../styles/clashes/ClashChoice.styles";
import { colors } from "../../styles/theme";
import Field from "../fields/Field";
import FieldFrame from "../fields/FieldFrame";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

/** One thing that both changed. Nothing is picked at first, so that neither side is lost unseen. */
export default function ClashChoice({
  form,
  part,
  label,
  sides,
  textOf,
  hasSide,
  onPick,
}) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });

  function option(side, pick) {
    // The fields below may have been changed by hand since.
    const isPicked = pick.value === side && hasSide(values, side);
    const ink = isPicked && styles.pickedText;
    return (
      <Touchable
        key={side}
        role="radio"
        selected={isPicked}
        onPress={() => {
          onPick(side);
          pick.onChange(side);
        }}
        style={[styles.option, isPicked && styles.picked]}
      >
        <Icon
          name={isPicked ? "radiobox-marked" : "radiobox-blank"}
          color={isPicked ? colors.white : colors.muted}
        />
        <View style={styles.words}>
          <Text variant="caption" style={ink}>
            {t(`desk.elsewhere.side.${side}`, { context: part })}
          </Text>
          <Text style={[styles.value, ink]}>{textOf(side)}</Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Field form={form} name={`picks.${part}`}>
      {(pick) => (
        <FieldFrame label={label} error={pick.error}>
          <View
            role="radiogroup"
            aria-label={t("desk.elsewhere.which", { part: label })}
            style={styles.options}
          >
            {sides.map((side) => option(side, pick))}
          </View>
        </FieldFrame>
      )}
    </Field>
  );
}
