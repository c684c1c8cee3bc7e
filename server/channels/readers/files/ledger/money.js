// The price and payment in a row of the owner's list, as owners write them.
import { sumBy } from "es-toolkit";
import { readPaid } from "../../values/index.js";
import { moneyIn, priceOf } from "../prices.js";
import { isYes } from "./marks.js";

const UNITS = { 만: 10_000, 천: 1000 };
const UNIT_IN_HEADER = /[([](?:단위\W*)?([만천]) ?원?[)\]]/;
const UNIT_IN_TITLE = /단위\W*([만천]) ?원/;
// No night costs less than this, so a smaller figure is in thousands or tens of thousands.
const LEAST_WON = 1000;
// Even under a "(만원)" header, a figure this large is in plain won.
const LEAST_IN_FULL = 10_000;

const NOT_MONEY = /\d+\/\d+|\d+월 ?\d+일|\d+ ?[박명인](?: ?\d+일)?|\d+ ?%/g;
const IN_FULL =
  /(?<!(?:예약금|계약금|선금) ?)(?:완납|완불|전액 ?(?:입금|결제)|paid in full)(?! ?(?:예정|요청|안|전|필요|아님|시|\?))/i;
const OF_A_PART = /예약금|계약금|선금|\d/;
const RECEIVED =
  /^(?:[\d.,만천원\s/(]*)(?:완|완료|받음|입금|입금함|입금됨|수령|(?:입금|결제) ?완료?)\)?$/;

function unitOf({ names, columns, titles }, field) {
  const inHeader = (name) => UNIT_IN_HEADER.exec(names[columns[name]] ?? "");
  const found =
    inHeader(field) ??
    inHeader("amount") ??
    UNIT_IN_TITLE.exec(titles.join(" "));
  return UNITS[found?.[1]];
}

/** One figure of a cell, in full. It is a problem, with its `smallFigure`, if nothing gives its unit. */
function termOf(text, record, field, options) {
  const spelled = text.replace(/^(\d+) ?천 ?원?$/, "$1000원");
  const money = moneyIn(record, field, options, spelled);
  const isWon = (money?.currency ?? options.currency) === "KRW";
  if (!isWon || !money || money.problem || money.amount >= LEAST_IN_FULL)
    return money;
  const figure = /\d[\d,]*(?:\.\d+)?/.exec(spelled)[0].replace(",", ".");
  if (!money.amount || /[만원₩]/.test(spelled)) return money;
  const isSmall = money.amount < LEAST_WON;
  const unit =
    unitOf(record.table, field) ?? (isSmall ? options.amountUnit : 1);
  if (!unit) return { problem: "bad_amount", smallFigure: figure };
  // Read as won, 32.5 was rounded, so a small figure is taken from the text again.
  const size = isSmall ? Number(figure) : money.amount;
  return { ...money, amount: Math.round(size * unit) };
}

function moneyOf(record, field, options) {
  const cell = record.cells[field];
  if (!cell) return null;
  const terms = cell
    .replace(NOT_MONEY, "")
    .split("=")
    .at(-1)
    // "15만+3만" is the room and the barbecue.
    .split(/(?<!\de)\+(?![^(]*\))/i)
    .map((term) => termOf(term.trim(), record, field, options))
    .filter(Boolean);
  if (terms.length < 2) return terms[0] ?? null;
  const amount = sumBy(terms, (term) => term.amount);
  return terms.find((term) => term.problem) ?? { ...terms[0], amount };
}

const saysReceived = (cell) =>
  Boolean(cell) &&
  (isYes(cell) || RECEIVED.test(cell) || readPaid(cell) === true);

function isPaidInFull({ amount, paidAmount, balance, payment, status, memo }) {
  const cells = [amount, paidAmount, balance, payment, status, memo];
  if (cells.some((cell) => cell && IN_FULL.test(cell))) return true;
  if (saysReceived(balance)) return true;
  // If the row has a deposit or a balance, "received" may mean only the deposit.
  if (paidAmount || /[1-9]/.test(balance ?? "")) return false;
  const isOfAll = (cell) => cell && !OF_A_PART.test(cell);
  return Boolean(
    (isOfAll(payment) && saysReceived(payment)) ||
    (isOfAll(status) && readPaid(status)),
  );
}

/** `{ price, paid?, paidAmount?, smallFigure? }`. The last is a figure whose unit must be asked. */
export function listMoneyOf(record, options) {
  const read = (field) => moneyOf(record, field, options);
  const { smallFigure, ...price } = priceOf(record, read);
  const deposit = read("paidAmount") ?? read("payment");
  const balance = read("balance");
  const unsure = [deposit, balance].find((money) => money?.smallFigure);
  if (smallFigure || unsure) {
    return {
      price: { problem: "bad_amount" },
      smallFigure: smallFigure ?? unsure.smallFigure,
    };
  }
  if (!price.problem && price.amount === undefined && balance?.amount) {
    Object.assign(price, balance, {
      amount: balance.amount + (deposit?.amount ?? 0),
    });
  }
  const isSettled = price.amount > 0 && balance?.amount === 0;
  if (isSettled || isPaidInFull(record.cells)) {
    return { price, paid: true, paidAmount: price.amount ?? deposit?.amount };
  }
  const rest = price.amount - balance?.amount;
  return {
    price,
    paidAmount: deposit?.amount ?? (rest > 0 ? rest : undefined),
  };
}
