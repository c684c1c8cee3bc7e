import { useTranslation } from "react-i18next";
import Row from "../Row";
import Text from "../Text";
import Answer from "./Answer";
import CancelAnswer from "./CancelAnswer";
import ItemCard from "./ItemCard";
import ShortList from "./ShortList";
import StayBox from "./StayBox";

export default function MissingItem({ item, channel }) {
  const { t } = useTranslation();
  const { reason } = item.details;
  const count = item.stays.length;
  // Use the reason's own text if it has one, else the general one.
  const say = (key) =>
    t([`inbox.missing.${reason}.${key}`, `inbox.missing.${key}`], {
      channel,
      count,
    });

  return (
    <ItemCard item={item} title={say("title")} message={say("message")}>
      <ShortList items={item.stays} first={3}>
        {(stay) => (
          <StayBox key={stay.id} stay={stay}>
            {count > 1 && (
              <Row wrap>
                <Answer
                  item={item}
                  action="keep"
                  fields={{ reservationId: stay.id }}
                  label={say("keep")}
                />
                <CancelAnswer item={item} stay={stay} kind="quiet" />
              </Row>
            )}
          </StayBox>
        )}
      </ShortList>
      <Answer
        item={item}
        action="keep"
        kind="primary"
        label={say(count > 1 ? "keepAll" : "keep")}
        means={say("keepMeans")}
      />
      <CancelAnswer item={item} means={say("cancelMeans")} />
      {item.stays.some(({ status }) => status === "checked_in") && (
        <Text variant="caption">{say("checkedIn")}</Text>
      )}
    </ItemCard>
  );
}
