import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import FeedbackLayer from "./src/components/FeedbackLayer";
import GestureRoot from "./src/components/GestureRoot";
import { restoreServer } from "./src/lib/device/server";
import { restoreLanguage } from "./src/lib/i18n";
import { restoreSession } from "./src/lib/account/session";
import Root from "./src/navigation/Root";
import styles from "./src/styles/App.styles";
import { paperTheme } from "./src/styles/theme";

export default function App() {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    Promise.allSettled([
      restoreLanguage(),
      restoreServer(),
      restoreSession(),
    ]).then(() => setRestored(true));
  }, []);

  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="light" />
          {isRestored && <Root />}
          <FeedbackLayer />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
