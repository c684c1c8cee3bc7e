import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import Button from "../Button";
import Card from "../Card";
import Empty from "../Empty";
import QueryState from "../QueryState";
import Text from "../Text";
import SuggestedDiscount from "./SuggestedDiscount";

/** The stored requests, newest first. */
export default function AssistantAnswers({ query }) {
  const { t } = useTranslation();
  const format = useFormat();

  const card = ({
    id,
    prompt,
    sentPrompt,
    answer,
    suggestedDiscount,
    createdAt,
  }) => (
    <Card key={id} title={prompt} subtitle={format.instant(createdAt)}>
      {Boolean(sentPrompt) && (
        <Text variant="caption">
          {t("sales.assistant.sentAs", { sentPrompt })}
        </Text>
      )}
      <Text selectable>{answer}</Text>
      {suggestedDiscount && <SuggestedDiscount discount={suggestedDiscount} />}
    </Card>
  );

  return (
    <QueryState query={query}>
      {({ pages }) => (
        <>
          {pages[0].items.length === 0 && (
            <Empty icon="creation" message={t("sales.assistant.empty")} />
          )}
          {pages.flatMap((page) => page.items).map(card)}
          {query.hasNextPage && (
            <Button
              kind="quiet"
              label={t("common.showMore")}
              loading={query.isFetchingNextPage}
              needsServer
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
