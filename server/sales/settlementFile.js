import {
  settle,
  settlementFileName,
  XLSX_TYPE,
} from "../../rules/settlement.js";
import { sendMail } from "../mail/send.js";
import { moneyText, SETTLEMENT_WORDS } from "./words.js";
import { settledStays } from "./settlement.js";
import { settlementWorkbook } from "./spreadsheet.js";

/** Both sheets come from one reading of the stays, so they always agree. */
export async function settlementFile(db, property, { month, language }) {
  const stays = await settledStays(db, property.id, { month });
  const settlement = settle(stays);
  const locale = { currency: property.currency, language };
  return {
    filename: settlementFileName(month),
    content: await settlementWorkbook(settlement, stays, locale),
    total: settlement.total,
  };
}

export async function mailSettlement(app, property, request) {
  const { month, language, to } = request;
  const { total, ...file } = await settlementFile(app.db, property, request);
  const words = SETTLEMENT_WORDS[language];
  const money = (amount) => moneyText(amount, property.currency, language);
  const figures = words.mail({
    bookings: total.bookings,
    gross: money(total.gross),
    commission: money(total.commission),
    net: money(total.net),
  });
  await sendMail(app, property.id, {
    to,
    subject: words.title(property.name, month),
    text: total.incomplete
      ? `${figures}\n\n${words.incomplete(total.unknownAmounts)}`
      : figures,
    attachments: [{ ...file, contentType: XLSX_TYPE }],
  });
}
