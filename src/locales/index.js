import enAccount from "./en/account";
import enAlerts from "./en/alerts";
import enChannels from "./en/channels";
import enChecklist from "./en/checklist";
import enDesk from "./en/desk";
import enGrid from "./en/grid";
import enImports from "./en/imports";
import enInbox from "./en/inbox";
import enPrices from "./en/prices";
import enRooms from "./en/rooms";
import enSales from "./en/sales";
import enShared from "./en/shared";
import enToday from "./en/today";
import koAccount from "./ko/account";
import koAlerts from "./ko/alerts";
import koChannels from "./ko/channels";
import koChecklist from "./ko/checklist";
import koDesk from "./ko/desk";
import koGrid from "./ko/grid";
import koImports from "./ko/imports";
import koInbox from "./ko/inbox";
import koPrices from "./ko/prices";
import koRooms from "./ko/rooms";
import koSales from "./ko/sales";
import koShared from "./ko/shared";
import koToday from "./ko/today";

/** Each area's words lie under its name, but `errors` and `problems` are one list each. */
function combine(shared, areas) {
  const gathered = (list) =>
    Object.assign(
      {},
      ...Object.values(areas).map((it) => it[list]),
      shared[list],
    );
  return {
    ...shared,
    ...areas,
    errors: gathered("errors"),
    problems: gathered("problems"),
  };
}

export const WORDS = {
  en: combine(enShared, {
    account: enAccount,
    alerts: enAlerts,
    channels: enChannels,
    checklist: enChecklist,
    desk: enDesk,
    grid: enGrid,
    imports: enImports,
    inbox: enInbox,
    prices: enPrices,
    rooms: enRooms,
    sales: enSales,
    today: enToday,
  }),
  ko: combine(koShared, {
    account: koAccount,
    alerts: koAlerts,
    channels: koChannels,
    checklist: koChecklist,
    desk: koDesk,
    grid: koGrid,
    imports: koImports,
    inbox: koInbox,
    prices: koPrices,
    rooms: koRooms,
    sales: koSales,
    today: koToday,
  }),
};
