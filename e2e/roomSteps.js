// Shared by the journeys through a pension and a hostel.
export const card = (page, name) =>
  page.getByRole("group", { name, exact: true });

export const roomChoice = (page, name) =>
  page.getByRole("radio", { name: new RegExp(`^${name}`) });
