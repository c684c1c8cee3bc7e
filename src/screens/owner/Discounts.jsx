import Screen from "../../components/Screen";

export default function Discounts() {
  return <Screen title="Discounts" />;
}
