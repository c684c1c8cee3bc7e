import Screen from "../components/Screen";

export default function ReservationDetail() {
  return <Screen title="ReservationDetail" />;
}
