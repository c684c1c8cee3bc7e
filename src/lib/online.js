// "Online" means that our server answers, whatever the device thinks of its network.
import { onlineManager } from "@tanstack/react-query";
import { createStore, useStore } from "./store";

const online = createStore(true);
// Told directly: its own listener is dropped while nobody is signed in, and would miss a change.
onlineManager.setEventListener(() => {});
online.subscribe((isUp) => onlineManager.setOnline(isUp));

export const isOnline = online.get;
export const setOnline = online.set;
export const onOnlineChange = online.subscribe;
export const useOnline = () => useStore(online);
