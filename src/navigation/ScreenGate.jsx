import { useNavigation } from "@react-navigation/native";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import Button from "../components/Button";
import CrashBoundary from "../components/CrashBoundary";
import Empty from "../components/Empty";
import Loading from "../components/Loading";
import Screen from "../components/Screen";
import { reloadApp } from "../lib/device/page";
import { useSession } from "../lib/account/session";
import { HOME } from "./navigator";

/** What stands in a screen's place while it loads, if it fails, or if it is not the user's. */
export default function ScreenGate({ name, ownerOnly, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const framed = (content) =>
    session?.property ? (
      <Screen title={t(`screens.${name}`)}>{content}</Screen>
    ) : (
      content
    );

  if (ownerOnly && !session?.isOwner) {
    return framed(
      <Empty
        icon="lock-outline"
        title={t("errors.owner_required")}
        message={t("menu.ownerOnly")}
      >
        <Button
          label={t("menu.toReservations")}
          onPress={() => navigation.popTo(HOME)}
        />
      </Empty>,
    );
  }
  const crashed = framed(
    <Empty
      icon="alert-circle-outline"
      title={t("menu.crashed")}
      message={t("menu.crashedHint")}
    >
      <Button label={t("common.retry")} onPress={reloadApp} />
    </Empty>,
  );
  return (
    <CrashBoundary fallback={crashed}>
      <Suspense fallback={framed(<Loading />)}>{children}</Suspense>
    </CrashBoundary>
  );
}
