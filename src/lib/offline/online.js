// "Online" means that our server answers, whatever the device thinks of its network.
import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

export const useOnline = create(() => true);
export const isOnline = useOnline.getState;
export const setOnline = useOnline.setState;
export const onOnlineChange = useOnline.subscribe;

// Set directly: the manager drops its own listener while nobody is signed in, and would miss a change.
onlineManager.setEventListener(() => {});
onOnlineChange((isUp) => onlineManager.setOnline(isUp));
