import Svg, { Path } from "react-native-svg";
import { LOGO } from "../../styles/logo";

export default function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO.map((shape) => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
