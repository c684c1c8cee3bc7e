import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { setPageLanguage } from "../lib/device/page";
import QueryProvider from "../lib/offline/QueryProvider";
import { useSession } from "../lib/account/session";
import Desk from "./Desk";
import Stack from "./Stack";
import Stage from "./Stage";

export default function Root() {
  const session = useSession();
  const { language } = useTranslation().i18n;
  useEffect(() => setPageLanguage(language), [language]);

  if (!session) {
    return (
      <Stage key="signedOut" name="signedOut">
        <Stack
          screens={{
            SignIn: {
              getComponent: () => require("../screens/SignIn").default,
            },
            SignUp: {
              getComponent: () => require("../screens/SignUp").default,
            },
            ForgotPassword: {
              getComponent: () => require("../screens/ForgotPassword").default,
            },
            NewPassword: {
              getComponent: () => require("../screens/NewPassword").default,
            },
          }}
        />
      </Stage>
    );
  }
  if (!session.property) {
    return (
      <Stage key="setup" name="setup">
        <Stack
          screens={{
            Setup: {
              getComponent: () => require("../screens/owner/Setup").default,
            },
          }}
        />
      </Stage>
    );
  }
  return (
    <QueryProvider key={session.scope}>
      <Stage name="desk">
        <Desk session={session} />
      </Stage>
    </QueryProvider>
  );
}
