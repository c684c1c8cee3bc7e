import { Pressable } from "react-native";
import styles from "../styles/Touchable.styles";

const STATE_OF_ROLE = {
  button: "aria-pressed",
  radio: "aria-checked",
  checkbox: "aria-checked",
  switch: "aria-checked",
  tab: "aria-selected",
};

export default function Touchable({
  label,
  role = "button",
  selected,
  disabled,
  onPress,
  style,
  ...props
}) {
  // A browser presses only real buttons with the space bar.
  const pressBySpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityState={{ selected }}
      {...(role in STATE_OF_ROLE && { [STATE_OF_ROLE[role]]: selected })}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressBySpace}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
