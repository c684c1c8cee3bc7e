import Screen from "../components/Screen";

export default function Reservations() {
  return <Screen title="Reservations" />;
}
