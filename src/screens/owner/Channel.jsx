import Screen from "../../components/Screen";

export default function Channel() {
  return <Screen title="Channel" />;
}
