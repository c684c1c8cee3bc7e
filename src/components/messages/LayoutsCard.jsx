import { useTranslation } from "react-i18next";
import { useLayouts } from "../../lib/api/layouts";
import Card from "../Card";
import Failure from "../Failure";
import ShortList from "../inbox/ShortList";
import TaughtLayout from "./TaughtLayout";

export default function LayoutsCard({ channelId }) {
  const { t } = useTranslation();
  const { data: layouts = [], error, refetch } = useLayouts(channelId);
  if (error && !error.unreachable) {
    return <Failure error={error} onRetry={refetch} />;
  }
  if (layouts.length === 0) return null;
  return (
    <Card
      title={t("channels.layouts.title")}
      subtitle={t("channels.layouts.intro")}
    >
      <ShortList items={layouts}>
        {(layout) => <TaughtLayout key={layout.id} layout={layout} />}
      </ShortList>
    </Card>
  );
}
