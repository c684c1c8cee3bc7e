import Screen from "../../components/Screen";

export default function ConnectChannel() {
  return <Screen title="ConnectChannel" />;
}
