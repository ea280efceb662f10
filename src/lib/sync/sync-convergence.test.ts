import { buildSession } from "@test/builders/records";
import { dropRequest, dropResponse, forwardRequest } from "@test/sync/faults";
import type { HeadlessDevice } from "@test/sync/HeadlessDevice";
import { createSyncFixture, writeAtTime } from "@test/sync/sync-fixture";
import fc from "fast-check";
import sortBy from "lodash/sortBy";
import { deleteSession, updateSession } from "@/lib/database/repositories/session-repository";
import { sessions } from "@/lib/database/schema/sessions";

const PROPERTY_OPTIONS = { seed: 20270612, numRuns: 12 };
const HOUR_MS = 3_600_000;
const SESSION_IDS = ["session-1", "session-2", "session-3"];
const FAULTS = { forwardRequest, dropRequest, dropResponse };

const buildSteps = (clockOffsetsMs: number[]) =>
  fc.array(
    fc.record({
      deviceName: fc.constantFrom("phone", "tablet", "oldPhone"),
      action: fc.constantFrom("edit", "edit", "delete", "sync"),
      sessionId: fc.constantFrom(...SESSION_IDS),
      faultName: fc.constantFrom("forwardRequest", "dropRequest", "dropResponse"),
      clockOffsetMs: fc.constantFrom(...clockOffsetsMs),
      elapsedMs: fc.integer({ min: 1, max: 3000 }),
    }),
    { minLength: 10, maxLength: 30 },
  );

type Steps = ReturnType<typeof buildSteps> extends fc.Arbitrary<infer T> ? T : never;

/** Runs `steps` on three devices, then lets each sync twice with no fault. */
const runSteps = async (steps: Steps) => {
  const { server, launchDevice } = createSyncFixture();
  server.pushChanges({ sessions: SESSION_IDS.map((id) => buildSession({ id })) });
  const devicesByName = {
    phone: await launchDevice(),
    tablet: await launchDevice(),
    oldPhone: await launchDevice(),
  };
  const devices = Object.values(devicesByName);
  const lastWrites = new Map<string, { deleted: boolean; title?: string }>();

  for (const [index, step] of steps.entries()) {
    await jest.advanceTimersByTimeAsync(step.elapsedMs);
    const device = devicesByName[step.deviceName];
    const deviceTime = Date.now() + step.clockOffsetMs;
    device.interceptRequests("", FAULTS[step.faultName]);
    if (step.action === "edit") {
      const title = `Edit ${index}`;
      await writeAtTime(deviceTime, () =>
        device.store.write((db) => updateSession(db, step.sessionId, { title })),
      );
      lastWrites.set(step.sessionId, { deleted: false, title });
    } else if (step.action === "delete") {
      await writeAtTime(deviceTime, () =>
        device.store.write((db) => deleteSession(db, step.sessionId)),
      );
      lastWrites.set(step.sessionId, { deleted: true });
    } else {
      await device.syncNow();
    }
  }

  for (const device of [...devices, ...devices]) {
    device.clearInterceptors();
    await device.syncNow();
  }
  return { server, devices, lastWrites };
};

const listRows = ({ store }: HeadlessDevice) =>
  store.read((db) => db.select().from(sessions).orderBy(sessions.id));

it("leaves three devices equal to the server after random edits, deletes, faults and wrong clocks", async () => {
  const property = fc.asyncProperty(buildSteps([0, -HOUR_MS, HOUR_MS]), async (steps) => {
    const { server, devices } = await runSteps(steps);

    const expectedRows = sortBy(server.sessions.listRecords(), "id").map((record) => ({
      ...record,
      isPending: false,
      syncError: null,
    }));
    for (const device of devices) {
      expect(await listRows(device)).toEqual(expectedRows);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it("keeps the last write to each record when the clocks are right", async () => {
  const property = fc.asyncProperty(buildSteps([0]), async (steps) => {
    const { server, lastWrites } = await runSteps(steps);

    for (const [sessionId, lastWrite] of lastWrites) {
      expect(server.sessions.findRecord(sessionId)).toMatchObject(lastWrite);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
