import { useMemo, useRef } from "react";
import { ScrollView } from "react-native";
import { ScrollContext } from "../lib/fields/shownErrors";

// Room for a label above the error, and for the edge of its card.
const MARGIN = 48;

const boxOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) =>
      resolve({ top, bottom: top + height, height }),
    ),
  );

async function bringIntoView(scrollView, view) {
  const parts = [scrollView.getNativeScrollRef(), scrollView.getInnerViewRef()];
  const [frame, content, box] = await Promise.all([...parts, view].map(boxOf));
  if (box.top >= frame.top && box.bottom <= frame.bottom) return;
  // Scroll the field to the top, clear of a keyboard. A tall field shows its end, where the error is.
  const top = Math.max(box.top - MARGIN, box.bottom + MARGIN - frame.height);
  // An animation would miss its aim if a price arrived on the way.
  scrollView.scrollTo({ y: Math.max(0, top - content.top), animated: false });
}

/** A scroll view in which a form can bring an error into view. */
export default function FormScroll({ children, ...props }) {
  const scrollView = useRef(null);
  const scroll = useMemo(
    () => ({
      boxOf,
      show: (view) =>
        scrollView.current && bringIntoView(scrollView.current, view),
    }),
    [],
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props} ref={scrollView}>
      <ScrollContext value={scroll}>{children}</ScrollContext>
    </ScrollView>
  );
}
