import Screen from "../../components/Screen";

export default function Rooms() {
  return <Screen title="Rooms" />;
}
