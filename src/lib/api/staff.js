import { useQuery } from "@tanstack/react-query";
import { timestamp } from "../../../rules/dates.js";
import { api } from "./client";

const withExpiry = (member) => ({
  ...member,
  isExpired: member.inviteExpiresAt < timestamp(),
});

export const useMembers = () =>
  useQuery({
    queryKey: ["staff", "members"],
    queryFn: async () => (await api.get("/staff")).items.map(withExpiry),
  });

export const invite = ({ email, role }) =>
  api.post("/staff/invite", { email, role });

export const changeRole = (id, role) => api.patch(`/staff/${id}`, { role });

export const removeMember = (id) => api.delete(`/staff/${id}`);

export const makePasswordLink = (id) => api.post(`/staff/${id}/password-link`);
