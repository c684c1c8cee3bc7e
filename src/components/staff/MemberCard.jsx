import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../lib/action";
import {
  changeRole,
  invite,
  makePasswordLink,
  removeMember,
} from "../../lib/api/staff";
import { confirm, toast } from "../../lib/feedback";
import { useFormat } from "../../lib/format";
import { useSession } from "../../lib/account/session";
import Button from "../Button";
import Card from "../Card";
import Pill from "../Pill";
import Row from "../Row";
import LinkToSend from "./LinkToSend";

export default function MemberCard({
  member,
  invitation,
  isLastOwner,
  onInvited,
  onChanged,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "account" });
  const format = useFormat();
  const session = useSession();
  const { id, email, role, isExpired } = member;
  const isInvited = member.status === "invited";
  const otherRole = role === "owner" ? "staff" : "owner";
  const isActiveStaff = !isInvited && role === "staff";
  const [passwordLink, setPasswordLink] = useState(null);

  const act = useAction(async (question, call, done) => {
    if (!(await confirm(question))) return;
    await call();
    setPasswordLink(null);
    toast(done);
    await onChanged();
  });
  const switchRole = () =>
    act.run(
      {
        title: t("staff.changeRoleTitle", {
          email,
          role: t(`roles.${otherRole}`),
        }),
        message: t(`staff.can.${otherRole}`),
        confirmLabel: t("staff.changeRole"),
      },
      () => changeRole(id, otherRole),
      t("staff.roleChanged"),
    );
  const remove = () =>
    act.run(
      {
        title: t("staff.removeTitle", { email }),
        message: t(
          isInvited ? "staff.removeInviteMessage" : "staff.removeMessage",
        ),
        confirmLabel: t("staff.remove"),
        danger: true,
      },
      () => removeMember(id),
      t("staff.removed"),
    );
  const renew = useAction(async () => onInvited(await invite(member)));
  const makeLink = useAction(async () =>
    setPasswordLink((await makePasswordLink(id)).link),
  );

  const facts = [
    t(`roles.${role}`),
    member.userId === session.userId && t("staff.you"),
    isInvited &&
      !isExpired &&
      t("staff.validUntil", { time: format.instant(member.inviteExpiresAt) }),
  ];
  return (
    <Card
      label={email}
      title={email}
      subtitle={facts.filter(Boolean).join(" · ")}
      right={
        isInvited && (
          <Pill
            tone={isExpired ? "danger" : "warning"}
            label={t(isExpired ? "staff.expired" : "staff.invited")}
          />
        )
      }
    >
      {isInvited && invitation && (
        <LinkToSend
          label={t("staff.link")}
          help={t("staff.linkHelp", { email })}
          link={invitation.link}
          mailed={invitation.mailed}
        />
      )}
      {isActiveStaff && passwordLink && (
        <LinkToSend
          label={t("staff.passwordLink")}
          help={t("staff.passwordLinkHelp", { email })}
          link={passwordLink}
        />
      )}
      {!isLastOwner && (
        <Row wrap>
          {isInvited && !invitation && (
            <Button
              kind="secondary"
              needsServer
              label={t("staff.newLink")}
              loading={renew.busy}
              onPress={renew.run}
            />
          )}
          {isActiveStaff && (
            <Button
              kind="secondary"
              needsServer
              label={t(passwordLink ? "staff.newLink" : "staff.passwordLink")}
              loading={makeLink.busy}
              onPress={makeLink.run}
            />
          )}
          <Button
            kind="secondary"
            needsServer
            label={t(role === "owner" ? "staff.makeStaff" : "staff.makeOwner")}
            onPress={switchRole}
          />
          <Button
            kind="quiet"
            needsServer
            label={t("staff.remove")}
            onPress={remove}
          />
        </Row>
      )}
    </Card>
  );
}
