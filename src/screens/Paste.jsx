import Screen from "../components/Screen";

export default function Paste() {
  return <Screen title="Paste" />;
}
