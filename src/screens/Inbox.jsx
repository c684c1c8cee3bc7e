import Screen from "../components/Screen";

export default function Inbox() {
  return <Screen title="Inbox" />;
}
