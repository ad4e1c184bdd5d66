import { Platform } from "react-native";

import {
  fireScheduledNotification,
  notificationDevice,
  resetNotificationDevice,
  tapNotification,
} from "../../test/deviceMocks/expoNotifications";
import { createNotifier } from "./notifier";

jest.mock("expo-notifications", () => require("../../test/deviceMocks/expoNotifications"));

const notifier = createNotifier();

function scheduleReminder(timeOfDay = "08:05") {
  return notifier.schedule("reminder", { type: "daily", timeOfDay }, "Time for a walk");
}

function sendMilestoneNotification() {
  return notifier.schedule("milestone", { type: "immediate" }, "A verse is ready");
}

function getNotificationIds() {
  return { scheduled: [...notificationDevice.scheduled.keys()], delivered: [...notificationDevice.delivered.keys()] };
}

function recordTaps() {
  const tappedIds = [];
  return { tappedIds, unsubscribe: notifier.addTapListener((id) => tappedIds.push(id)) };
}

beforeEach(resetNotificationDevice);

describe("permission", () => {
  it("is undetermined before the first prompt", async () => {
    expect(await notifier.getPermission()).toBe("undetermined");
  });

  it("stays undetermined when a reminder is scheduled before the first prompt", async () => {
    await scheduleReminder();

    expect(await notifier.getPermission()).toBe("undetermined");
  });

  it("is not requested by a headless run", async () => {
    await createNotifier().getPermission();
    await sendMilestoneNotification();

    expect(notificationDevice.promptCount).toBe(0);
  });

  it.each([
    ["allow", "granted"],
    ["deny", "denied"],
  ] as const)("maps the answer %s to %s", async (promptAnswer, expectedPermission) => {
    notificationDevice.promptAnswer = promptAnswer;

    expect(await notifier.requestPermission()).toBe(expectedPermission);
  });

  it("is still denied at the launch after one refusal", async () => {
    notificationDevice.promptAnswer = "deny";
    await notifier.requestPermission();

    expect(await createNotifier().getPermission()).toBe("denied");
  });
});

describe("with permission", () => {
  beforeEach(() => {
    notificationDevice.isAuthorized = true;
  });

  it("delivers an immediate notification that holds only the body", async () => {
    await sendMilestoneNotification();

    expect(notificationDevice.delivered.get("milestone").request.content).toEqual({ body: "A verse is ready" });
  });

  it("schedules a reminder with the daily trigger", async () => {
    await scheduleReminder("08:05");

    expect(notificationDevice.scheduled.get("reminder").trigger).toMatchObject({ type: "daily", hour: 8, minute: 5 });
  });

  it("replaces a reminder that has the same id", async () => {
    await scheduleReminder("08:05");
    await scheduleReminder("00:00");

    expect([...notificationDevice.scheduled.values()]).toMatchObject([{ trigger: { hour: 0, minute: 0 } }]);
  });

  it("reports the tap that launched the app", async () => {
    await sendMilestoneNotification();
    await tapNotification("milestone");

    expect(recordTaps().tappedIds).toEqual(["milestone"]);
  });

  it("reports a launch tap once when its event arrives after the subscription", async () => {
    await sendMilestoneNotification();
    const eventDelivery = tapNotification("milestone");

    const { tappedIds } = recordTaps();
    await eventDelivery;

    expect(tappedIds).toEqual(["milestone"]);
  });

  it("does not repeat a handled tap to a later listener", async () => {
    await sendMilestoneNotification();
    await tapNotification("milestone");
    recordTaps().unsubscribe();

    expect(recordTaps().tappedIds).toEqual([]);
  });

  it("reports a tap on each delivery of the same id", async () => {
    await scheduleReminder();
    const { tappedIds } = recordTaps();

    fireScheduledNotification("reminder");
    await tapNotification("reminder");
    fireScheduledNotification("reminder");
    await tapNotification("reminder");

    expect(tappedIds).toEqual(["reminder", "reminder"]);
  });

  it("reports no tap to a removed listener", async () => {
    await sendMilestoneNotification();
    const { tappedIds, unsubscribe } = recordTaps();

    unsubscribe();
    await tapNotification("milestone");

    expect(tappedIds).toEqual([]);
  });

  describe("after both types are delivered", () => {
    beforeEach(async () => {
      await sendMilestoneNotification();
      await scheduleReminder();
      fireScheduledNotification("reminder");
    });

    it("cancels only the given id", async () => {
      await notifier.cancel("reminder");

      expect(getNotificationIds()).toEqual({ scheduled: [], delivered: ["milestone"] });
    });

    it("leaves nothing after cancelAll", async () => {
      await notifier.cancelAll();

      expect(getNotificationIds()).toEqual({ scheduled: [], delivered: [] });
    });

    if (Platform.OS === "android") {
      it("posts each type on its own channel", () => {
        const channelNames = [...notificationDevice.delivered.values()].map(({ channelName }) => channelName);

        expect(channelNames).toEqual(["Unsealed verses", "Daily reminder"]);
      });
    }
  });
});
