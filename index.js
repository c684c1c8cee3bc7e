import { registerRootComponent } from "expo";
import App from "./App";
import { keepAppCurrent } from "./src/lib/device/appUpdates";
// The system starts the app with no screen to run this task.
import "./src/lib/device/backgroundCheck";

registerRootComponent(App);
keepAppCurrent();
