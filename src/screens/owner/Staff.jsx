import Screen from "../../components/Screen";

export default function Staff() {
  return <Screen title="Staff" />;
}
