import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import { Linking, Platform } from "react-native";
import App from "../../App";
import { addDays, todayIn } from "../../rules/dates.js";
import { signIn } from "../../src/lib/api/account";
import { api } from "../../src/lib/api/client";
import { currentAccount } from "../../src/lib/offline/account";
import { signInLink } from "../../src/lib/account/serverAddress";
import { forgetSession, getSession } from "../../src/lib/account/session";
import { loadOwnerScreens } from "../../src/navigation/loadOwnerScreens";
import { openPath } from "../../src/navigation/linking";

const { url, [Platform.OS]: desk } = JSON.parse(process.env.TEST_SERVER);
const { email, password } = desk;

configure({ asyncUtilTimeout: 30_000 });
// Compiling them mid-test would stall the calls in flight past their timeout.
beforeAll(loadOwnerScreens);
// Answers from a real server arrive outside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// The testing library has unmounted the app by now.
afterEach(async () => {
  const { queryClient, forgetCache } = currentAccount();
  await forgetCache();
  queryClient.clear();
  await forgetSession();
});

async function openSignedIn() {
  await signIn({ server: url, email, password });
  render(<App />);
  await screen.findByText("Mina Seo");
}

test("signing in takes a pasted link as the server, and keeps the token in secure storage", async () => {
  render(<App />);
  fireEvent.changeText(
    await screen.findByLabelText("Server address"),
    ` ${url}/app/settings `,
  );
  fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  await screen.findByText("Mina Seo");
  expect(JSON.parse(await SecureStore.getItemAsync("session"))).toMatchObject({
    server: url,
    token: expect.any(String),
  });
});

const openLink = (link) =>
  act(async () => Linking.addEventListener.mock.calls.at(-1)[1]({ url: link }));

test("the QR code's link fills in the server and says so, and never moves a typed password or a session", async () => {
  const other = "https://other.example.com";
  Linking.getInitialURL.mockResolvedValueOnce(signInLink(other));
  render(<App />);
  await screen.findByText(new RegExp(`^The link filled in ${other}\\.`));
  const input = (label) => screen.getByLabelText(label);
  expect(input("Server address").props.value).toBe(other);

  fireEvent.changeText(input("E-mail"), email);
  fireEvent.changeText(input("Password"), password);
  await openLink(signInLink(url));
  await screen.findByText(new RegExp(`^The link filled in ${url}\\.`));
  expect(input("Password").props.value).toBe("");
  await openLink(signInLink("https://other.example.com\\.example.org"));
  expect(input("Server address").props.value).toBe(url);

  fireEvent.changeText(input("Password"), password);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await screen.findByText("Mina Seo");
  await openLink(signInLink(other));
  await screen.findByText(new RegExp(`^This link is for ${other}\\.`));
  expect(getSession().server).toBe(url);
});

// Each screen with something that only its loaded content shows.
test.each(
  [
    [`reservations/${desk.stayId}`, /History/],
    ["reservations/new", /Guest name/],
    ["calendar", /Ocean A/],
    ["calendar?view=month", /Rooms free/],
    ["calendar?date=2032-01-24", /₩150,000/],
    ["inbox", /Attic/],
    ["paste", /Paste/],
    ["alerts", /needs a look/],
    ["rooms", /₩150,000/],
    ["channels", /Sync now/],
    ["channels/connect", /Airbnb/],
    ["import", /file/i],
    ["settlement", /Export spreadsheet/],
    ["discounts/new", /Minimum nights/],
    ["statistics", /Occupancy/],
    ["assistant", /Summarize this week/],
    ["staff", /Owner · You/],
    ["settings", /Overbookings/],
  ].map(([path, text]) => [path.replace(desk.stayId, ":id"), path, text]),
)("%s renders", async (name, path, text) => {
  await openSignedIn();
  await act(async () => openPath(path));
  await screen.findAllByText(text);
  expect(screen.queryByText("This screen could not be shown")).toBeNull();
});

test("the background check raises a booking once, and a tap opens it", async () => {
  const [[, checkInBackground]] = TaskManager.defineTask.mock.calls;
  await signIn({ server: url, email, password });
  await checkInBackground();

  const [room] = (await api.get("/rooms")).items;
  await api.post(`/channels/${desk.channelId}/mappings`, {
    externalRoomCode: "Attic",
    roomId: room.id,
  });
  const [stay] = (
    await api.get("/reservations", { from: addDays(todayIn("Asia/Seoul"), 3) })
  ).items;
  await checkInBackground();
  await checkInBackground();
  const shown = Notifications.scheduleNotificationAsync.mock.calls.map(
    ([request]) => request,
  );
  expect(shown).toMatchObject([
    {
      content: {
        body: expect.stringContaining("Jun Park · Ocean A"),
        data: { path: `reservations/${stay.id}` },
      },
    },
  ]);

  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: shown[0] },
  });
  render(<App />);
  await waitFor(() => expect(screen.getByText(/F-1/)).toBeTruthy());
});

test("two presses check a guest in once, the toast undoes it, and the guest is moved", async () => {
  await signIn({ server: url, email, password });
  const today = todayIn("Asia/Seoul");
  const room = await api.post("/rooms", {
    name: "Twin",
    basePrice: 90000,
    units: 2,
    unitNames: ["201", "202"],
  });
  const { id } = await api.post("/reservations", {
    id: "3f0c1b52-6a1e-4c57-9d0a-5b7e2f8c9a1" + (Platform.OS === "ios" ? 1 : 2),
    source: "phone",
    roomId: room.id,
    checkIn: today,
    checkOut: addDays(today, 1),
    guestName: "Bae Sion",
  });
  const saved = () => api.get(`/reservations/${id}`);
  const press = async (name, role = "button") =>
    fireEvent.press(await screen.findByRole(role, { name }));
  render(<App />);
  const checkIn = await screen.findByRole("button", {
    name: "Check in: Bae Sion",
  });
  fireEvent.press(checkIn);
  const cash = await screen.findByRole("button", {
    name: "Cash",
    disabled: false,
  });
  fireEvent.press(cash);
  await screen.findByText(/received · Cash/);
  await press("Undo");
  await screen.findByText(/^Check-in undone: Bae Sion/);
  expect(await saved()).toMatchObject({
    status: "confirmed",
    paidAmount: 0,
    version: 3,
  });

  await act(async () => openPath(`reservations/${id}`));
  await press("Move");
  await press(/^Twin/, "radio");
  await press("202", "radio");
  fireEvent.press(screen.getAllByRole("button", { name: "Move" }).at(-1));
  await screen.findByText("Bae Sion moved to Twin (202)");
  expect(await saved()).toMatchObject({ unit: "202" });
});
