import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { linkCheckSchema } from "../../../rules/channels.js";
import { useLinkCheck } from "../../lib/api/channels";
import TextField from "../fields/TextField";
import LinkReading from "./LinkReading";

const TYPING_PAUSE_MS = 400;

/** A calendar link, read as soon as it is pasted. `savedUrl` has been read already. */
export default function LinkField({ code, savedUrl, ...field }) {
  const typed = useWatch({ control: field.form.control, name: field.name });
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data: link } = linkCheckSchema.safeParse({ code, feedUrl: settled });
  const feedUrl =
    typed === settled && link?.feedUrl !== savedUrl ? link?.feedUrl : undefined;
  const check = useLinkCheck(code, feedUrl);
  return (
    <>
      <TextField kind="url" placeholder="https://….ics" {...field} />
      {feedUrl ? <LinkReading check={check} /> : null}
    </>
  );
}
