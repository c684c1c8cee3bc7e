import { useOnline } from "../lib/offline/online";
import styles from "../styles/IconButton.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  onDark,
  color = onDark ? colors.white : colors.muted,
  disabled,
  needsServer,
  style,
  ...props
}) {
  const online = useOnline();
  return (
    <Touchable
      {...props}
      disabled={Boolean(disabled || (needsServer && !online))}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
