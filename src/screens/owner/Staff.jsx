import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Empty from "../../components/Empty";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import InviteDialog from "../../components/staff/InviteDialog";
import MemberCard from "../../components/staff/MemberCard";
import { useMembers } from "../../lib/api/staff";

const isActiveOwner = ({ role, status }) =>
  role === "owner" && status === "active";

export default function Staff() {
  const { t } = useTranslation();
  const members = useMembers();
  const [isInviting, setInviting] = useState(false);
  const [invitations, setInvitations] = useState({});
  const refresh = () => members.refetch();

  function showInvitation(invitation) {
    setInviting(false);
    setInvitations((shown) => ({ ...shown, [invitation.id]: invitation }));
    refresh();
  }

  return (
    <Screen
      title={t("screens.Staff")}
      actions={
        <Button
          kind="onDark"
          needsServer
          icon="account-plus"
          label={t("account.staff.invite")}
          onPress={() => setInviting(true)}
        />
      }
    >
      <Page onRefresh={refresh}>
        <QueryState query={members}>
          {(all) => (
            <>
              {/* Newest first, so that a new invite's link is in view. */}
              {[...all].reverse().map((member) => (
                <MemberCard
                  key={member.id}
                  member={member}
                  invitation={invitations[member.id]}
                  isLastOwner={
                    isActiveOwner(member) &&
                    all.filter(isActiveOwner).length === 1
                  }
                  onInvited={showInvitation}
                  onChanged={refresh}
                />
              ))}
              {all.length === 1 && (
                <Empty
                  icon="account-multiple"
                  message={t("account.staff.alone")}
                />
              )}
            </>
          )}
        </QueryState>
      </Page>
      {isInviting && (
        <InviteDialog
          onInvited={showInvitation}
          onClose={() => setInviting(false)}
        />
      )}
    </Screen>
  );
}
