import { useEffect, useEffectEvent, useState } from "react";
import { Pressable, StyleSheet } from "react-native";

const DOUBLE_TAP_MS = 600;
// Taps this close together are one burst, not a person trying again.
const DRUMMING_MS = 400;

/** Covers what has just appeared under a finger, and swallows taps until they pause. Then it goes, and calls `onGone`. */
export default function TapShield({ onGone }) {
  const [isNew, setNew] = useState(true);
  const [taps, setTaps] = useState(0);
  const isGone = !isNew && taps === 0;

  useEffect(() => {
    const timer = setTimeout(() => setNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (taps === 0) return;
    const timer = setTimeout(() => setTaps(0), DRUMMING_MS);
    return () => clearTimeout(timer);
  }, [taps]);

  const announce = useEffectEvent(() => onGone?.());
  useEffect(() => {
    if (isGone) announce();
  }, [isGone]);

  if (isGone) return null;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => setTaps(taps + 1)}
      style={StyleSheet.absoluteFill}
    />
  );
}
