import Screen from "../../components/Screen";

export default function Import() {
  return <Screen title="Import" />;
}
