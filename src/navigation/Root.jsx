import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { setPageLanguage } from "../lib/device/page";
import QueryProvider from "../lib/offline/QueryProvider";
import { useSession } from "../lib/session";
import ForgotPassword from "../screens/ForgotPassword";
import NewPassword from "../screens/NewPassword";
import Setup from "../screens/owner/Setup";
import SignIn from "../screens/SignIn";
import SignUp from "../screens/SignUp";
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
            SignIn: { component: SignIn },
            SignUp: { component: SignUp },
            ForgotPassword: { component: ForgotPassword },
            NewPassword: { component: NewPassword },
          }}
        />
      </Stage>
    );
  }
  if (!session.property) {
    return (
      <Stage key="setup" name="setup">
        <Stack screens={{ Setup: { component: Setup } }} />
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
