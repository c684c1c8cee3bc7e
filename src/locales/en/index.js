import { combine } from "../combine";
import account from "./account";
import alerts from "./alerts";
import channels from "./channels";
import checklist from "./checklist";
import desk from "./desk";
import grid from "./grid";
import imports from "./imports";
import inbox from "./inbox";
import prices from "./prices";
import rooms from "./rooms";
import sales from "./sales";
import shared from "./shared";
import today from "./today";

export default combine(shared, {
  account,
  alerts,
  channels,
  checklist,
  desk,
  grid,
  imports,
  inbox,
  prices,
  rooms,
  sales,
  today,
});
