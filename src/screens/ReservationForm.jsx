import Screen from "../components/Screen";

export default function ReservationForm() {
  return <Screen title="ReservationForm" />;
}
