import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ASSISTANT_LIMITS,
  PRESET_PROMPTS,
  PRESETS,
} from "../../../rules/assistant.js";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import TextField from "../../components/fields/TextField";
import Icon from "../../components/Icon";
import Loading from "../../components/Loading";
import Page from "../../components/Page";
import Row from "../../components/Row";
import AssistantAnswers from "../../components/assistant/AssistantAnswers";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { askAssistant, useAssistantRequests } from "../../lib/api/sales";
import { errorText, problemWords } from "../../lib/i18n";
import { newId } from "../../lib/device/newId";
import { useOnline } from "../../lib/offline/online";
import styles from "../../styles/sales/Assistant.styles";

const PRESET_ICONS = { week: "calendar-week", discount: "sale" };

function failureText(error) {
  const { suggested } = error.details ?? {};
  return suggested
    ? `${errorText(error)} (${problemWords(suggested)})`
    : errorText(error);
}

export default function Assistant() {
  const { t, i18n } = useTranslation();
  const online = useOnline();
  const [text, setText] = useState("");
  const requests = useAssistantRequests();
  const asking = useMutation({
    mutationFn: askAssistant,
    // A question fails at once offline, rather than being asked whenever the connection returns.
    networkMode: "always",
    async onSuccess(_, { preset }) {
      await requests.refetch();
      if (!preset) setText("");
    },
  });
  // "Try again" sends the same id, so that the question is kept once.
  const ask = (question) => asking.mutate({ ...question, id: newId() });
  const canAsk = online && !asking.isPending;
  const prompts = PRESET_PROMPTS[i18n.language];
  const word = (key) => t(`sales.assistant.${key}`);

  return (
    <Screen title={t("screens.Assistant")}>
      <Page>
        <Card>
          <Row wrap>
            {PRESETS.map((preset) => (
              <Touchable
                key={preset}
                label={prompts[preset]}
                disabled={!canAsk}
                onPress={() => ask({ prompt: prompts[preset], preset })}
                style={styles.preset}
              >
                <Icon name={PRESET_ICONS[preset]} size={18} />
                <Text variant="label" style={styles.presetWords}>
                  {prompts[preset]}
                </Text>
              </Touchable>
            ))}
          </Row>
          <TextField
            label={word("question")}
            placeholder={word("example")}
            hint={word(online ? "privacy" : "offline")}
            multiline
            maxLength={ASSISTANT_LIMITS.prompt}
            value={text}
            onChange={setText}
            disabled={!canAsk}
          />
          <Button
            label={word("ask")}
            disabled={!canAsk || !text.trim()}
            onPress={() => ask({ prompt: text })}
          />
        </Card>
        {asking.isPending && (
          <Card title={asking.variables.prompt} subtitle={word("thinking")}>
            <Loading />
          </Card>
        )}
        {asking.isError && (
          <Banner
            tone="danger"
            message={failureText(asking.error)}
            action={{
              label: t("common.retry"),
              needsServer: true,
              onPress: () => asking.mutate(asking.variables),
            }}
          />
        )}
        <AssistantAnswers query={requests} />
      </Page>
    </Screen>
  );
}
