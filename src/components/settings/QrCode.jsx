import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";
import { colors } from "../../styles/theme";

// Scanners need a clear margin of four squares.
const OPTIONS = { ecc: "M", border: 4 };

export default function QrCode({ text }) {
  const { data, size } = encode(text, OPTIONS);
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
      <Path d={squares.join("")} fill={colors.navy} />
    </Svg>
  );
}
