import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../Banner";
import Button from "../Button";
import Page from "../Page";
import Row from "../Row";
import Outcome from "./Outcome";

export default function Result({ result, file, onAgain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page
      footer={
        <Row equal>
          <Button
            kind="secondary"
            label={t("imports.another")}
            onPress={onAgain}
          />
          <Button
            label={t("imports.toList")}
            onPress={() => navigation.popTo("Reservations")}
          />
        </Row>
      }
    >
      <Banner tone="success" title={t("imports.done")} message={file.name} />
      <Outcome outcome={result} step="result">
        {result.inbox > 0 && (
          <Banner
            tone="warning"
            message={t("imports.waiting", { count: result.inbox })}
            action={{
              label: t("imports.toInbox"),
              onPress: () => navigation.navigate("Inbox"),
            }}
          />
        )}
      </Outcome>
    </Page>
  );
}
