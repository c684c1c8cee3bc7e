import { useTranslation } from "react-i18next";
import { flagsOf } from "../../lib/stay/stayWords";
import Pill from "../Pill";
import Row from "../Row";

export default function FlagPills({ stay, small }) {
  const { t } = useTranslation();
  const flags = flagsOf(stay);
  if (flags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {flags.map(({ name, tone, icon }) => (
        <Pill
          key={name}
          soft
          small={small}
          tone={tone}
          icon={icon}
          label={t(`desk.flag.${name}`)}
        />
      ))}
    </Row>
  );
}
