import Screen from "../../components/Screen";

export default function Statistics() {
  return <Screen title="Statistics" />;
}
