import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import { errorText } from "../../lib/i18n";
import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";
import SwitchField from "../fields/SwitchField";
import Page from "../Page";
import FileCard from "./FileCard";
import Obstacle from "./Obstacle";
import Preview from "./Preview";
import Progress from "./Progress";

const OWN_LIST = "list";

const isNews = ({ created, updated, cancelled, inbox }) =>
  created + updated + cancelled + inbox > 0;

/** From choosing where a file is from to the button that imports it. */
export default function FileSteps({ flow, channels, source, onSource }) {
  const { t } = useTranslation();
  const channelName = useChannelName();
  const [closedElsewhere, setClosedElsewhere] = useState(false);
  const { file, preview, error, busy } = flow;
  const channel = channels.find(({ id }) => id === source);
  const isChosen = Boolean(channel) || source === OWN_LIST;
  const idOf = (value) => (value === OWN_LIST ? null : value);

  function chooseSource(value) {
    onSource(value);
    if (file)
      flow.start(idOf(value), file, { password: flow.answers.password });
  }

  const importStep = preview && (
    <>
      {error && <Banner tone="danger" message={errorText(error)} />}
      <Button
        label={t(isNews(preview) ? "imports.commit" : "imports.nothingNew")}
        onPress={() => flow.commit({ closedElsewhere })}
        disabled={!isNews(preview)}
        needsServer
      />
    </>
  );
  return (
    <Page footer={busy ? <Progress key={busy} step={busy} /> : importStep}>
      <Card>
        <ChoiceField
          label={t("imports.source")}
          hint={channels.length ? undefined : t("imports.noChannels")}
          options={[
            ...channels.map(({ id, code, displayName }) => ({
              value: id,
              label: channelName(code, displayName),
            })),
            {
              value: OWN_LIST,
              label: t("imports.ownList"),
              icon: "notebook-outline",
            },
          ]}
          value={source}
          onChange={chooseSource}
          disabled={busy === "result"}
        />
      </Card>
      {isChosen && (
        <FileCard
          file={file}
          hint={t([
            `imports.where.${channel?.code ?? OWN_LIST}`,
            "imports.where.any",
          ])}
          disabled={busy === "result"}
          onPick={(picked) => flow.start(idOf(source), picked)}
        />
      )}
      {error && !preview && (
        <Obstacle error={error} busy={Boolean(busy)} onAnswer={flow.answer} />
      )}
      {preview && (
        <Preview flow={flow}>
          {preview.created + preview.updated > 0 && (
            <Card>
              <SwitchField
                label={t("imports.closedElsewhere.label")}
                hint={t("imports.closedElsewhere.hint")}
                value={closedElsewhere}
                onChange={setClosedElsewhere}
                disabled={Boolean(busy)}
              />
            </Card>
          )}
        </Preview>
      )}
    </Page>
  );
}
