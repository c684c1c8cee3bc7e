import { api } from "./client";

const fetchWhole = (id) => api.get(`/reservations/${encodeURIComponent(id)}`);

/**
 * The record without the texts of its inputs. Records are stored on the device, where
 * staff may sign in next, and raw messages are for the owner only.
 */
export async function fetchStay(id) {
  const { inputs = [], ...record } = await fetchWhole(id);
  return { ...record, hasInputs: inputs.length > 0 };
}

export const fetchInputs = async (id) => (await fetchWhole(id)).inputs ?? [];
