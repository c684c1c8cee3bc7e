import { columnAdder, mayReferTo } from "../columns.js";

export async function up(db) {
  const addColumn = columnAdder(db);
  // All empty until an owner agrees that the mailbox sends.
  await addColumn("mailboxes", "smtpHost", "text");
  await addColumn("mailboxes", "smtpPort", "integer");
  await addColumn("mailboxes", "smtpSecure", "integer");
  await addColumn("mailboxes", "sendsFrom", "text");
  await addColumn("mailboxes", "sendingAgreedBy", "text");
  await addColumn("mailboxes", "sendErrorCode", "text");

  // Mail that waits from before was queued for SMTP_URL, and needs none.
  await addColumn(
    "outgoingMail",
    "propertyId",
    "text",
    mayReferTo("properties"),
  );
}
