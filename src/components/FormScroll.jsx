import { useMemo, useRef } from "react";
import { ScrollView } from "react-native";
import { ScrollContext } from "../lib/shownErrors";
import { space } from "../styles/theme";

const MARGIN = space.lg;

/** A scroll view in which a form can bring an error into view. */
export default function FormScroll({ children, ...props }) {
  const scrollView = useRef(null);
  const offset = useRef(0);

  const scroll = useMemo(
    () => ({
      measure: (view) =>
        new Promise((resolve) =>
          view.measureLayout(
            scrollView.current.getInnerViewRef(),
            (left, top, width, height) =>
              resolve({ top, bottom: top + height }),
            () => resolve(null),
          ),
        ),
      show({ top, bottom }) {
        const frame = scrollView.current?.getNativeScrollRef();
        frame?.measure((x, y, width, height) => {
          const isInView =
            top >= offset.current && bottom <= offset.current + height;
          // At the top it stays clear of a keyboard. Of a tall field the end shows, where its error is.
          const to = Math.max(0, top - MARGIN, bottom + MARGIN - height);
          if (!isInView) scrollView.current?.scrollTo({ y: to });
        });
      },
    }),
    [],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollView}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
    >
      <ScrollContext value={scroll}>{children}</ScrollContext>
    </ScrollView>
  );
}
