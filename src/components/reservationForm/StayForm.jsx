import { LIMITS } from "../../../rules/limits.js";
import {
  DETAIL_FIELDS,
  DIRECT_SOURCES,
  editableFields,
} from "../../../rules/reservations.js";
import { sourceLabel } from "../../lib/desk/stayWords";
import { useStayForm } from "../../lib/desk/useStayForm";
import { useWords } from "../../lib/desk/useWords";
import Button from "../Button";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";
import Field from "../fields/Field";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import Page from "../Page";
import StayHeading from "../reservations/StayHeading";
import Row from "../Row";
import Text from "../Text";
import DoubtNotes from "./DoubtNotes";
import FormNotes from "./FormNotes";
import OfferWarnings from "./OfferWarnings";
import PaymentFields from "./PaymentFields";
import RoomChoices from "./RoomChoices";
import StayDates from "./StayDates";

const SOURCE_ICONS = { phone: "phone-outline", onsite: "walk" };
const GUESTS = { min: 0, max: LIMITS.guests };

export default function StayForm(props) {
  const words = useWords();
  const { t } = words;
  const state = useStayForm(props);
  const { form, values, offer, editing } = state;
  const isFromChannel = editing?.source === "channel";
  const editable = editing ? editableFields(editing) : DETAIL_FIELDS;
  const field = (name) => ({
    form,
    name,
    label: t(`desk.field.${name}`),
    disabled: !editable.includes(name),
  });

  const footer = (
    <>
      <FormNotes {...state} words={words} />
      <Button
        label={t("common.save")}
        loading={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Page footer={footer}>
      {isFromChannel ? (
        <Card>
          <StayHeading stay={editing} words={words} />
          <Text variant="caption" muted>
            {t("desk.form.locked", { channel: sourceLabel(editing, words) })}
          </Text>
        </Card>
      ) : (
        <Card>
          <ChoiceField
            {...field("source")}
            options={DIRECT_SOURCES.map((value) => ({
              value,
              label: t(`source.${value}`),
              icon: SOURCE_ICONS[value],
            }))}
          />
          <StayDates form={form} values={values} editing={editing} />
          <Field form={form} name="roomId">
            {(room) => <RoomChoices field={room} offer={offer} words={words} />}
          </Field>
          <DoubtNotes doubts={offer.doubts} words={words} />
          <OfferWarnings warnings={offer.nightWarnings} words={words} />
        </Card>
      )}
      <Card>
        <TextField {...field("guestName")} />
        <TextField {...field("guestPhone")} kind="phone" />
        <Row equal gap="lg">
          <NumberField {...field("adults")} stepper={GUESTS} />
          <NumberField {...field("children")} stepper={GUESTS} />
        </Row>
        <OfferWarnings warnings={offer.guestWarnings} words={words} />
      </Card>
      <PaymentFields {...state} field={field} words={words} />
      <Card>
        <TextField {...field("memo")} multiline />
      </Card>
    </Page>
  );
}
