import { View } from "react-native";
import { errorText } from "../../lib/i18n";
import { useShownError } from "../../lib/fields/shownErrors";
import Banner from "../Banner";

/** A failure that belongs to no field. */
export default function FormError({ form }) {
  const frame = useShownError(form, Boolean(form.failure));
  return (
    form.failure && (
      <View ref={frame}>
        <Banner tone="danger" message={errorText(form.failure)} />
      </View>
    )
  );
}
