import Screen from "../../components/Screen";

export default function Channels() {
  return <Screen title="Channels" />;
}
