import { errorText } from "../../lib/i18n";
import Banner from "../Banner";

/** A failure that belongs to no field. */
export default function FormError({ form }) {
  return (
    form.failure && <Banner tone="danger" message={errorText(form.failure)} />
  );
}
