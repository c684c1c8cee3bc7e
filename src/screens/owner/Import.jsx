import { useState } from "react";
import { useTranslation } from "react-i18next";
import FileSteps from "../../components/imports/FileSteps";
import Result from "../../components/imports/Result";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useChannels } from "../../lib/api/channels";
import { useImport } from "../../lib/imports/useImport";

export default function Import({ route }) {
  const { t } = useTranslation();
  const [source, setSource] = useState(route.params?.channelId);
  const query = useChannels();
  const flow = useImport();
  return (
    <Screen title={t("screens.Import")} subtitle={t("imports.subtitle")}>
      {flow.result ? (
        <Result result={flow.result} file={flow.file} onAgain={flow.reset} />
      ) : (
        <QueryState query={query}>
          {(channels) => (
            <FileSteps {...{ flow, channels, source }} onSource={setSource} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
