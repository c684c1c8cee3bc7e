import { LIMITS } from "../../../rules/limits.js";
import { editableFields } from "../../../rules/reservations.js";
import { sourceLabel } from "../../lib/stay/stayWords";
import { useStayForm } from "../../lib/reservationForm/useStayForm";
import { useWords } from "../../lib/stay/useWords";
import Button from "../Button";
import Card from "../Card";
import Field from "../fields/Field";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import Page from "../Page";
import StayHeading from "../stay/StayHeading";
import Row from "../Row";
import Text from "../Text";
import ChangedElsewhere from "../clashes/ChangedElsewhere";
import DoubtNotes from "./DoubtNotes";
import FormNotes from "./FormNotes";
import MovesNote from "./MovesNote";
import PaymentFields from "./PaymentFields";
import RoomChoices from "./RoomChoices";
import SourceFields from "./SourceFields";
import StayDates from "./StayDates";
import UnitChoice from "./UnitChoice";
import UnitCount from "./UnitCount";
import { channelLabel } from "../../lib/stay/doubtWords";
import Banner from "../Banner";

const GUESTS = { stepper: { min: 0, max: LIMITS.guests }, placeholder: "?" };

function OfferWarnings({ warnings, words }) {
  const texts = warnings.map(({ code, ...facts }) =>
    words.t(`desk.warning.${code}`, {
      replace: { ...facts, channel: channelLabel(facts, words) },
    }),
  );
  return [...new Set(texts)].map((text) => (
    <Banner key={text} tone="warning" message={text} />
  ));
}

/** The channel has sold the nights already, so nights that are taken only warn. */
function SoldOverNote({ offer: { fullOn, doubtOn }, words }) {
  const { t, format } = words;
  if (!fullOn && !doubtOn) return null;
  const about = `desk.form.soldOver.${fullOn ? "full" : "doubt"}`;
  return (
    <Banner
      tone="warning"
      title={t(`${about}.title`, { date: format.day(fullOn || doubtOn) })}
      message={t(`${about}.message`)}
    />
  );
}

export default function StayForm(props) {
  const words = useWords();
  const { t } = words;
  const state = useStayForm(props, words);
  const { form, values, offer, editing } = state;
  const isChannels = values.source === "channel";
  // A moved stay has a count and names for each leg, so only Move and "Drop one" change them.
  const hasLegs =
    editing?.moves?.length > 0 && values.roomId === editing.roomId;
  const isEditable = (name) =>
    !editing || editableFields(editing).includes(name);
  const field = (name) => ({
    form,
    name,
    label: t(`desk.field.${name}`),
    disabled: !isEditable(name),
  });

  // Above the rooms, whose order and prices depend on it.
  const party = (
    <>
      <Row equal gap="lg">
        <NumberField {...field("adults")} {...GUESTS} />
        <NumberField {...field("children")} {...GUESTS} />
      </Row>
      <OfferWarnings warnings={offer.guestWarnings} words={words} />
    </>
  );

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
      {state.elsewhere && <ChangedElsewhere {...state} words={words} />}
      <Card>
        {editing?.source === "channel" ? (
          <>
            <StayHeading stay={editing} words={words} />
            <Text variant="caption" muted>
              {t(editing.byHand ? "desk.form.byHand" : "desk.form.locked", {
                channel: sourceLabel(editing, words),
              })}
            </Text>
          </>
        ) : (
          <SourceFields {...state} field={field} words={words} />
        )}
        {isChannels && isEditable("externalId") && (
          <TextField
            {...field("externalId")}
            kind="code"
            hint={t("desk.form.externalIdHint")}
          />
        )}
        {isEditable("roomId") && (
          <>
            <StayDates
              form={form}
              values={values}
              units={offer.units}
              editing={editing}
            />
            {party}
            <Field form={form} name="roomId">
              {(room) => (
                <RoomChoices
                  field={room}
                  offer={offer}
                  onPick={state.pickRoom}
                  words={words}
                />
              )}
            </Field>
            <MovesNote {...state} words={words} />
            {isEditable("units") && !hasLegs && (
              <UnitCount {...state} words={words} />
            )}
          </>
        )}
        {!hasLegs && <UnitChoice {...state} words={words} />}
        {isEditable("roomId") && (
          <>
            {isChannels && !editing ? (
              <SoldOverNote offer={offer} words={words} />
            ) : (
              <DoubtNotes doubts={offer.doubts} words={words} />
            )}
            <OfferWarnings warnings={offer.nightWarnings} words={words} />
          </>
        )}
      </Card>
      <Card>
        <TextField {...field("guestName")} />
        <TextField {...field("guestPhone")} kind="phone" />
        {!isEditable("roomId") && party}
      </Card>
      <PaymentFields {...state} field={field} words={words} />
      <Card>
        <TextField {...field("memo")} multiline />
      </Card>
    </Page>
  );
}
