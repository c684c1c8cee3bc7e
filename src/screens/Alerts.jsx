import Screen from "../components/Screen";

export default function Alerts() {
  return <Screen title="Alerts" />;
}
