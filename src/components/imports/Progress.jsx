import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "react-native-paper";
import { View } from "react-native";
import { fetchProgress } from "../../lib/api/imports";
import { useFormat } from "../../lib/format";
import styles from "../../styles/imports/Progress.styles";
import { colors } from "../../styles/theme";
import Text from "../Text";

const POLL_MS = 500;

/** How far the server is with the file; `step` is "preview" or "result". */
export default function Progress({ step }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ done, total }, setProgress] = useState({});

  useEffect(() => {
    const show = (progress) => progress.total && setProgress(progress);
    // The import's own request reports a failure; a missed figure needs no word.
    const poll = () => fetchProgress().then(show, () => {});
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  const label = t(`imports.progress.${step}`);
  return (
    <View style={styles.frame}>
      <Text variant="label" role="status">
        {total
          ? `${label} · ${format.number(done)} / ${format.number(total)}`
          : label}
      </Text>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          indeterminate={!total}
          progress={total ? done / total : 0}
          color={colors.accent}
          style={styles.bar}
        />
      </View>
    </View>
  );
}
