import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useStayInputs } from "../../lib/api/reservations";
import Button from "../Button";
import RawText from "../inbox/RawText";
import QueryState from "../QueryState";
import Row from "../Row";
import Text from "../Text";

export default function InputTexts({ stay, words: { t, format } }) {
  const navigation = useNavigation();
  const query = useStayInputs(stay.id);

  const shown = ({ route, receivedAt, text }, index) => (
    <Fragment key={index}>
      <Text variant="label" muted>
        {`${t(`desk.inputs.route.${route}`)} · ${format.instant(receivedAt)}`}
      </Text>
      <RawText text={text} tall />
    </Fragment>
  );

  return (
    <>
      <QueryState query={query}>{(inputs) => inputs.map(shown)}</QueryState>
      {stay.channelId && (
        <Row>
          <Button
            kind="quiet"
            label={t("desk.inputs.wrongRoom")}
            onPress={() =>
              navigation.navigate("Channel", { id: stay.channelId })
            }
          />
        </Row>
      )}
    </>
  );
}
