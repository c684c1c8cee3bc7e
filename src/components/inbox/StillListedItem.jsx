import { useTranslation } from "react-i18next";
import Answer from "./Answer";
import ItemCard from "./ItemCard";
import StayBox from "./StayBox";

const ANSWERS = {
  restore: "restore",
  new_guest: "newGuest",
  dismiss: "dismiss",
};

export default function StillListedItem({ item, channel }) {
  const { t } = useTranslation();
  const { reason = "news" } = item.details;
  const say = (key) => t(`inbox.stillListed.${key}`, { channel });
  return (
    <ItemCard
      item={item}
      title={say(`${reason}.title`)}
      message={say(`${reason}.message`)}
    >
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay} />
      ))}
      {Object.entries(ANSWERS).map(([action, key]) => (
        <Answer
          key={action}
          item={item}
          action={action}
          label={say(key)}
          means={say(`${key}Means`)}
        />
      ))}
    </ItemCard>
  );
}
