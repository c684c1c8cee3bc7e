// What can be wrong with a field. The API sends the key and this English text,
// and the app translates the key.
export const PROBLEMS = {
  required: "This is required",
  invalid: "This value is not valid",
  not_a_number: "Enter a whole number",
  not_a_choice: "Choose one of: {{limit}}",
  too_short: "Use at least {{limit}} characters",
  too_long: "Use at most {{limit}} characters",
  too_small: "Enter {{limit}} or more",
  too_big: "Enter {{limit}} or less",
  unknown_field: "This field is not known here",
  not_an_email: "Enter an e-mail address such as name@example.com",
  not_a_link: "Enter a link that starts with https://",
  not_a_date: "Enter a real date as YYYY-MM-DD",
  not_a_month: "Enter a month as YYYY-MM",
  not_a_time: "Enter a time as HH:mm, such as 15:00",
  not_a_currency: "Choose a currency in use, such as KRW or USD",
  not_a_time_zone: "Enter a time zone such as Asia/Seoul",
  date_out_of_range: "Enter a date between the years 2000 and 2099",
  not_after_start: "The end date must be after the start date",
  before_start: "The end date must not be before the start date",
  in_the_past: "These dates have passed",
  too_many_nights: "Choose at most {{limit}} nights",
  too_many_decimals: "Use at most {{limit}} decimal places",
  repeated_name: "Give each name only once",
  seasons_overlap:
    "These nights overlap {{limit}}, which is just as long. Make one of them shorter",
  above_base_price: "The discount must not be more than the room's base price",
};

/** Why a call to a channel failed. The API sends the key and this text; the app translates the key. */
export const SYNC_PROBLEMS = {
  private_address:
    "The address is on a private network, which this server does not call",
  unknown_host: "No site has this address. Check the link for a typing mistake",
  unreachable: "The site could not be reached",
  bad_certificate: "The site's security certificate is not valid",
  timed_out: "The site did not answer in time",
  too_large: "The answer is larger than 5 MB",
  bad_redirect: "The site keeps redirecting, or redirects to no web address",
  access_denied:
    "The site refused access. Copy the link or token from the channel again",
  link_gone:
    "The site does not know this address. Copy it from the channel again",
  rate_limited: "The site asked us to wait before calling again",
  site_error: "The site answered with an error",
  empty_answer: "The site sent an empty answer",
  web_page:
    "This is a web page, not a calendar. Use the channel's calendar export link",
  not_a_calendar: "The answer is not a calendar",
  cut_short: "The answer was cut short",
  too_many_events: "The calendar has more than 10,000 events",
  too_heavy: "The answer takes too long, or too much memory, to read",
  own_calendar:
    "This is this server's own export link. Paste the channel's link here",
  not_a_feed: "The answer is not a list of bookings",
  stuck_cursor: "The feed says that there is more, but gives no new cursor",
  feed_too_long:
    "The feed has more than one sync reads: 100 pages, 20,000 bookings or 20 MB. What was read is saved, and the next sync goes on from there",
  page_too_long: "One page of the feed has more than 20,000 bookings",
  not_applied: "The answer could not be saved. Nothing was lost",
};

function describe(issue) {
  if (issue.message in PROBLEMS) {
    return { problem: issue.message, limit: issue.params?.limit };
  }
  const isText = issue.origin === "string";
  switch (issue.code) {
    case "invalid_type":
      if (issue.input === undefined || issue.input === null) {
        return { problem: "required" };
      }
      return ["number", "int"].includes(issue.expected)
        ? { problem: "not_a_number" }
        : { problem: "invalid" };
    case "invalid_value":
      return { problem: "not_a_choice", limit: issue.values.join(", ") };
    case "too_small":
      if (isText && issue.minimum === 1) return { problem: "required" };
      return {
        problem: isText ? "too_short" : "too_small",
        limit: issue.minimum,
      };
    case "too_big":
      return { problem: isText ? "too_long" : "too_big", limit: issue.maximum };
    case "unrecognized_keys":
      return { problem: "unknown_field", field: issue.keys[0] };
    default:
      return { problem: "invalid" };
  }
}

/** `{ value }` if `input` fits `schema`, else `{ problems: [{ field, problem, limit }] }`. */
export function check(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  return {
    problems: result.error.issues.map((issue) => ({
      field: issue.path.join("."),
      ...describe(issue),
    })),
  };
}

export const problemText = ({ problem, limit }) =>
  PROBLEMS[problem].replace("{{limit}}", limit);
