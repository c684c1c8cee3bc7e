import DialogFrame from "./DialogFrame";
import FeedbackLayer from "./FeedbackLayer";

/** Open while it is mounted. */
export default function Dialog(props) {
  return <DialogFrame {...props} above={<FeedbackLayer inDialog />} />;
}
