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

function Frame({ name, children }) {
  const { t } = useTranslation();
  if (!useSession()?.property) return children;
  return <Screen title={t(`screens.${name}`)}>{children}</Screen>;
}

function OwnerOnly() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Empty
      icon="lock-outline"
      title={t("errors.owner_required")}
      message={t("menu.ownerOnly")}
    >
      <Button
        label={t("menu.toReservations")}
        onPress={() => navigation.popTo(HOME)}
      />
    </Empty>
  );
}

function Crashed() {
  const { t } = useTranslation();
  return (
    <Empty
      icon="alert-circle-outline"
      title={t("menu.crashed")}
      message={t("menu.crashedHint")}
    >
      <Button label={t("common.retry")} onPress={reloadApp} />
    </Empty>
  );
}

/** What stands in a screen's place while it loads, if it fails, or if it is not the user's. */
export default function ScreenGate({ name, ownerOnly, children }) {
  const session = useSession();
  const framed = (content) => <Frame name={name}>{content}</Frame>;
  if (ownerOnly && !session?.isOwner) return framed(<OwnerOnly />);
  return (
    <CrashBoundary fallback={framed(<Crashed />)}>
      <Suspense fallback={framed(<Loading />)}>{children}</Suspense>
    </CrashBoundary>
  );
}
