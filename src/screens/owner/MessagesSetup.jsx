import Screen from "../../components/Screen";

export default function MessagesSetup() {
  return <Screen title="MessagesSetup" />;
}
