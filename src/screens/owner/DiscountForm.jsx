import Screen from "../../components/Screen";

export default function DiscountForm() {
  return <Screen title="DiscountForm" />;
}
