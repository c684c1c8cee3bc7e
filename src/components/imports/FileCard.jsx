import { useTranslation } from "react-i18next";
import { IMPORT_LIMITS, inMegabytes } from "../../../rules/imports.js";
import { toastError } from "../../lib/feedback";
import { useFormat } from "../../lib/format";
import { pickFile } from "../../lib/imports/pickFile";
import styles from "../../styles/imports/FileCard.styles";
import { colors } from "../../styles/theme";
import Button from "../Button";
import Card from "../Card";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";

export default function FileCard({ file, hint, disabled, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const pick = () =>
    pickFile().then((picked) => picked && onPick(picked), toastError);
  const button = { onPress: pick, disabled, needsServer: true };

  if (file) {
    return (
      <Card>
        <Row>
          <Icon name="file-table-outline" color={colors.accentText} />
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {file.name}
          </Text>
          <Button
            kind="secondary"
            label={t("imports.changeFile")}
            {...button}
          />
        </Row>
      </Card>
    );
  }
  return (
    <Card title={t("imports.fileTitle")}>
      <Text>{hint}</Text>
      <Button
        icon="file-upload-outline"
        label={t("imports.chooseFile")}
        {...button}
      />
      <Text variant="caption" muted>
        {t("imports.limits", {
          megabytes: inMegabytes(IMPORT_LIMITS.fileBytes),
          rows: format.number(IMPORT_LIMITS.rows),
        })}
      </Text>
    </Card>
  );
}
