import { registerRootComponent } from "expo";
import App from "./App";
import { keepAppCurrent } from "./src/lib/device/appUpdates";

registerRootComponent(App);
keepAppCurrent();
