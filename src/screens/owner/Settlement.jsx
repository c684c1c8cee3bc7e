import Screen from "../../components/Screen";

export default function Settlement() {
  return <Screen title="Settlement" />;
}
