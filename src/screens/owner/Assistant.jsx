import Screen from "../../components/Screen";

export default function Assistant() {
  return <Screen title="Assistant" />;
}
