import { useTranslation } from "react-i18next";
import { errorText } from "../lib/i18n";
import Banner from "./Banner";
import Empty from "./Empty";
import Failure from "./Failure";
import Loading from "./Loading";

/** Draws `children(data)` once there is data, and says why while there is none. */
export default function QueryState({ query, children }) {
  const { t } = useTranslation();
  const { data, error, fetchStatus } = query;
  const retry = () => query.refetch();

  if (data !== undefined) {
    return (
      <>
        {Boolean(error) && !error.unreachable && (
          <Banner
            tone="danger"
            message={errorText(error)}
            action={{ label: t("common.retry"), onPress: retry }}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (fetchStatus === "paused") {
    return <Empty icon="cloud-off-outline" message={t("common.notCached")} />;
  }
  return error ? <Failure error={error} onRetry={retry} /> : <Loading />;
}
