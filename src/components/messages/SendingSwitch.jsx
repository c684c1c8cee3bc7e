import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../lib/action";
import { useSending, useSendingWrites } from "../../lib/api/notices";
import { toast } from "../../lib/feedback";
import { errorText } from "../../lib/i18n";
import { useOnline } from "../../lib/offline/online";
import { useSession } from "../../lib/account/session";
import Banner from "../Banner";
import SwitchField from "../fields/SwitchField";
import SendingDialog from "./SendingDialog";

/** The owner's agreement that mail goes out through the connected mailbox. It shows only where it is of use. */
export default function SendingSwitch() {
  const { t } = useTranslation(undefined, { keyPrefix: "alerts" });
  const { email } = useSession();
  const online = useOnline();
  const sending = useSending().data;
  const { startSending, stopSending } = useSendingWrites();
  const [refusal, setRefusal] = useState(null);
  const [isTyping, setTyping] = useState(false);

  async function start(server) {
    await startSending(server);
    setRefusal(null);
    toast(t("test.mailed", { email }));
  }
  const toggle = useAction(async (wantsOn) => {
    setRefusal(null);
    if (!wantsOn) await stopSending();
    else if (sending.isKnownProvider) await start({}).catch(setRefusal);
    else setTyping(true);
  });

  if (!["on", "off"].includes(sending?.status)) return null;
  const isOn = sending.status === "on";
  const problem = refusal ?? (sending.errorCode && { code: sending.errorCode });
  return (
    <>
      <SwitchField
        label={t("sending.label")}
        hint={
          toggle.busy && !isOn
            ? t("sending.checking")
            : t(isOn ? "sending.onHint" : "sending.offHint", {
                from: sending.from,
              })
        }
        value={isOn}
        disabled={!online || toggle.busy}
        onChange={toggle.run}
      />
      {Boolean(problem) && (
        <Banner
          tone="danger"
          title={t(isOn ? "sending.failing" : "sending.failed")}
          message={errorText(problem)}
          action={{
            label: t("sending.typeServer"),
            onPress: () => setTyping(true),
          }}
        />
      )}
      {isTyping && (
        <SendingDialog
          sending={sending}
          onSubmit={start}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
